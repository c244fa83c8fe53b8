import type { ScanKind } from '@alliance/core/scans/reading';
import { drawAvatar, drawRectangle, drawText, renderScreen } from './svgShapes.ts';

export type LeaderboardKind = Exclude<ScanKind, 'resultsMail'>;

export interface DrawnRow {
  readonly name: string;
  /** Exercise values are drawn with two decimals of M or G, member and hero power with one. */
  readonly value: number;
  /** Defaults to `WOLF`. */
  readonly tag?: string;
}

export interface LeaderboardOptions {
  readonly firstPosition?: number;
  /** For `power`, `donations`, `vs` and `exercise`. */
  readonly pinnedRow?: DrawnRow & { readonly position: number };
  /** For `participants`. The default, `Total Hero Power`, is drawn with abbreviated values. */
  readonly caption?: string;
  /** For `members`: the custom titles of rank groups. */
  readonly headings?: readonly string[];
  /** For `power` and `donations`: no warzone below the name. */
  readonly isSingleLine?: boolean;
}

interface Card extends DrawnRow {
  readonly top: number;
  readonly position: number;
  readonly colors: readonly [card: string, text: string];
}

const CARD_PITCH = 122;
const HEADING_PITCH = 58;
const HERO_POWER_CAPTION = 'Total Hero Power';
const MAIL_TABS = ['total', 'battle', 'assist', 'strategy'];
const PLAIN_COLORS = ['#ccd3e6', '#1b1b28'] as const;
const PINNED_COLORS = ['#aaf08c', '#4a9a28'] as const;
const MEDAL_COLORS = [
  ['#fada55', '#d28c10'],
  ['#c6d0ff', '#7f89dc'],
  ['#f5c8b4', '#c9825c'],
] as const;

function abbreviateValue(value: number, decimalCount: number): string {
  return value >= 1e9 ? `${(value / 1e9).toFixed(decimalCount)}G` : `${(value / 1e6).toFixed(decimalCount)}M`;
}

function drawRankedCard({ top, position }: Card, color: string): string[] {
  return [
    drawRectangle(26, top, 668, CARD_PITCH - 10, color),
    drawText(String(position), 88, top + 68, { size: 32, anchor: 'middle', isOutlined: true }),
    drawAvatar(152, top + 18, position),
  ];
}

function drawCard(kind: LeaderboardKind, card: Card, options: LeaderboardOptions): string[] {
  const { name, value, tag = 'WOLF', top, position, colors } = card;
  const [cardColor, color] = colors;
  const groupedValue = value.toLocaleString('en-US');
  switch (kind) {
    case 'vs':
      return [
        ...drawRankedCard(card, cardColor),
        drawText(name, 238, top + 45, { color, size: 22 }),
        drawText(`[${tag}] Night Pack`, 238, top + 84, { color, size: 22 }),
        drawText(groupedValue, 676, top + 64, { color, size: 22, anchor: 'end' }),
      ];
    case 'power':
    case 'donations':
      return [
        ...drawRankedCard(card, cardColor),
        drawText(`[${tag}] ${name}`, 232, top + (options.isSingleLine ? 64 : 45), { color }),
        options.isSingleLine ? '' : drawText('Warzone #412', 233, top + 86, { isOutlined: true }),
        drawText(groupedValue, 612, top + 64, { color, anchor: 'middle' }),
      ];
    case 'exercise':
      return [
        ...drawRankedCard(card, cardColor),
        drawText(`[${tag}]${name}`, 248, top + 45, { color }),
        drawText(`Total Damage: ${abbreviateValue(value, 2)}`, 250, top + 84, { isOutlined: true }),
      ];
    case 'members':
      return [
        drawRectangle(26, top, 668, CARD_PITCH - 10, '#e8ded8'),
        drawAvatar(40, top + 14, position),
        position % 2 === 0
          ? `<circle cx="142" cy="${top + 28}" r="9" fill="none" stroke="#1a8fd8" stroke-width="6"/>`
          : '',
        drawText(name, 160, top + 38, { color: '#f08c55' }),
        drawText(`Power: ${abbreviateValue(value, 1)}`, 161, top + 82, { size: 22, isOutlined: true }),
        drawText('Lv.30', 390, top + 82, { size: 22, isOutlined: true }),
        drawText('2h ago', 620, top + 28, { color: '#666', size: 20, anchor: 'middle' }),
        drawRectangle(552, top + 40, 134, 58, '#14b0f5'),
        drawText('Manage', 620, top + 77, { anchor: 'middle', isOutlined: true }),
      ];
    case 'participants': {
      const { caption = HERO_POWER_CAPTION } = options;
      const valueText = caption === HERO_POWER_CAPTION ? abbreviateValue(value, 1) : groupedValue;
      return [
        drawRectangle(26, top, 668, CARD_PITCH - 10, 'white'),
        drawAvatar(40, top + 18, position),
        drawText(name, 132, top + 45),
        drawText(`${caption}: ${valueText}`, 132, top + 80, { size: 20 }),
        drawRectangle(540, top + 32, 48, 48, '#4f7fd0'),
        drawText('A', 564, top + 68, { size: 32, anchor: 'middle', isOutlined: true }),
        drawRectangle(620, top + 32, 48, 48, '#b9b9b9'),
      ];
    }
    default:
      return [
        ...drawRankedCard(card, '#e8ded8'),
        drawText(`[${tag}]${name}`, 270, top + 48, { size: 26 }),
        drawText(String(value), 270, top + 82, { color: '#6e6662' }),
      ];
  }
}

function drawHeader(kind: LeaderboardKind): string[] {
  const options = { color: '#6e6662', size: 22, anchor: 'middle' } as const;
  if (kind === 'participants')
    return [drawText('Task Force A    2027-1-15  21:00 ~ 21:30    18/20', 360, 158, options)];
  if (kind === 'members') return [drawText('Search for Members', 160, 158, options)];
  if (kind === 'exercise') return [drawText('Damage Ranking 2-20', 360, 158, options)];
  if (!MAIL_TABS.includes(kind)) {
    return ['Ranking', 'Commander', 'Points'].map((title, index) => drawText(title, 90 + index * 265, 158, options));
  }
  return ['Total Individual', 'Battle', 'Assistance', 'Strategy'].flatMap((title, index) => [
    drawRectangle(26 + index * 167, 120, 167, 64, MAIL_TABS[index] === kind ? '#a8acc8' : '#cdc8d8'),
    drawText(title, 110 + index * 167, 147, { ...options, size: 19 }),
    drawText('Points', 110 + index * 167, 172, { ...options, size: 19 }),
  ]);
}

function drawHeading(title: string, top: number, rank: number): string[] {
  return [
    drawRectangle(26, top, 668, HEADING_PITCH - 10, '#cdc8d8'),
    drawRectangle(34, top + 5, 40, 38, '#f5b93c'),
    drawText(`R${rank}`, 54, top + 33, { color: '#b04a10', size: 22, anchor: 'middle' }),
    drawText(title, 90, top + 33, { color: '#6e6662', size: 22 }),
    drawText('8/64', 670, top + 33, { size: 22, anchor: 'end', isOutlined: true }),
  ];
}

/** Draws a PNG with the structure of the game's screen for `kind`. It needs the Noto fonts. */
export function drawLeaderboard(
  kind: LeaderboardKind,
  rows: readonly DrawnRow[],
  options: LeaderboardOptions = {},
): Promise<Buffer> {
  const { firstPosition = 1, pinnedRow, headings = [] } = options;
  const listTop = 196 + headings.length * HEADING_PITCH;
  const cards = rows.map((row, index): Card => {
    const position = firstPosition + index;
    return { ...row, position, top: listTop + index * CARD_PITCH, colors: MEDAL_COLORS[position - 1] ?? PLAIN_COLORS };
  });
  if (pinnedRow !== undefined) {
    const colors = kind === 'exercise' ? PLAIN_COLORS : PINNED_COLORS;
    cards.push({ ...pinnedRow, top: listTop + rows.length * CARD_PITCH + 30, colors });
  }
  const listBottom = (cards.at(-1)?.top ?? listTop) + CARD_PITCH;
  return renderScreen('RANKING', listBottom + 60, [
    ...drawHeader(kind),
    ...headings.flatMap((title, index) => drawHeading(title, 196 + index * HEADING_PITCH, 4 - index)),
    ...cards.flatMap((card) => drawCard(kind, card, options)),
    drawText('2027-1-14 20:30:05', 360, listBottom + 36, { color: '#6e6662', size: 22, anchor: 'middle' }),
  ]);
}
