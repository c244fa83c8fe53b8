import type { ColorName } from '../../ui/theme.ts';

/** Formats a relative change, such as 0.12, as `+12%`, with the colour for its direction. */
export function formatChange(change: number): { text: string; color: ColorName } {
  const percent = Math.round(change * 100);
  if (percent === 0) return { text: '±0%', color: 'textSecondary' };
  return percent > 0 ? { text: `+${percent}%`, color: 'success' } : { text: `−${-percent}%`, color: 'danger' };
}
