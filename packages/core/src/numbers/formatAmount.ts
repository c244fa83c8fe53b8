const UNITS = [
  { suffix: 'K', size: 1e3 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'G', size: 1e9 },
];

/** Formats an integer with commas, as the game does: `17,775,204`. */
export function formatAmount(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `value` with the game's suffixes: `214.8M`, `3.42G`. Hermes on iOS has no compact notation. */
export function formatCompactAmount(value: number): string {
  if (Math.abs(value) < 1000) return String(Math.round(value));
  for (const { suffix, size } of UNITS) {
    const decimalCount = suffix === 'G' && Math.abs(value) < 100 * size ? 2 : 1;
    const numeral = (value / size).toFixed(decimalCount);
    if (Math.abs(Number(numeral)) < 1000) return `${numeral}${suffix}`;
  }
  return `${formatAmount(Math.round(value / 1e9))}G`;
}
