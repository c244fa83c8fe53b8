import escape from 'lodash/escape.js';
import sharp from 'sharp';

export const SCREEN_WIDTH = 720;

interface TextOptions {
  readonly color?: string;
  readonly size?: number;
  readonly anchor?: 'start' | 'middle' | 'end';
  /** White with a black outline. */
  readonly isOutlined?: boolean;
}

/** As in the game, Latin text is heavy and the fallback font for other scripts is thin. */
function formatSpans(text: string): string {
  return escape(text).replace(
    /[\u0600-\u06FF][\u0600-\u06FF ]*|[\u0400-\u04FF\u3040-\uD7AF]+/g,
    '<tspan font-weight="400">$&</tspan>',
  );
}

export function drawText(text: string, x: number, baseline: number, options: TextOptions = {}): string {
  const { color = '#1b1b28', size = 24, anchor = 'start', isOutlined = false } = options;
  const font = `font-family="Noto Sans, Noto Sans CJK JP, Noto Sans Arabic" font-weight="700" font-size="${size}"`;
  const drawLayer = (paint: string): string =>
    `<text x="${x}" y="${baseline}" text-anchor="${anchor}" ${font} ${paint}>${formatSpans(text)}</text>`;
  if (!isOutlined) return drawLayer(`fill="${color}"`);
  return drawLayer('stroke="black" stroke-width="4" stroke-linejoin="round"') + drawLayer('fill="white"');
}

export function drawRectangle(x: number, y: number, width: number, height: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="6" fill="${color}"/>`;
}

/** The picture holds a number, as real avatars can. */
export function drawAvatar(x: number, y: number, seed: number): string {
  return [
    drawRectangle(x, y, 76, 76, '#39435c'),
    drawRectangle(x + 5, y + 5, 66, 66, `hsl(${seed * 67}, 55%, 42%)`),
    `<circle cx="${x + 38}" cy="${y + 30}" r="17" fill="#f1d2b0"/>`,
    drawText(String(seed * 37 + 100), x + 38, y + 67, { color: 'white', size: 18, anchor: 'middle' }),
  ].join('');
}

/** Renders `shapes` as a PNG on a light panel that spans from y = 110 to `panelBottom`, below `title`. */
export function renderScreen(title: string, panelBottom: number, shapes: readonly string[]): Promise<Buffer> {
  const height = panelBottom + 120;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${height}">
    <rect width="100%" height="100%" fill="#2e3247"/>
    ${drawText(title, 24, 70, { size: 34, isOutlined: true })}
    ${drawRectangle(10, 110, SCREEN_WIDTH - 20, panelBottom - 110, '#faf3f0')}
    ${shapes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
