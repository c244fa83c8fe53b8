import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { cropPlane, type Plane } from './components.ts';
import { INK_TEXT_HEIGHT } from './ink.ts';

/** A range of columns. `right` is exclusive. */
interface ColumnRange {
  readonly left: number;
  readonly right: number;
}

const INK_THRESHOLD = 140;
const MIN_SPACE_WIDTH = INK_TEXT_HEIGHT / 7;

function listInkRows({ data, width, height }: Plane, x: number): number[] {
  const rows: number[] = [];
  for (let y = 0; y < height; y++) {
    if ((data[y * width + x] ?? 0) >= INK_THRESHOLD) rows.push(y);
  }
  return rows;
}

function listColumnRanges(width: number, isIncluded: (x: number) => boolean): ColumnRange[] {
  const ranges: ColumnRange[] = [];
  for (let left = 0; left < width; left++) {
    let right = left;
    while (right < width && isIncluded(right)) right++;
    if (right > left) ranges.push({ left, right });
    left = right;
  }
  return ranges;
}

export function cropColumns(ink: Plane, left: number, right = ink.width): Plane {
  return cropPlane(ink, { left: Math.round(left), top: 0, right: Math.round(right), bottom: ink.height });
}

/** Inserts `spacing` blank columns into every gap between two glyphs. */
export function widenGaps(ink: Plane, spacing: number): Plane {
  const gaps = listColumnRanges(ink.width, (x) => listInkRows(ink, x).length === 0);
  const cuts = [0, ...gaps.map(({ left, right }) => (left + right) >> 1), ink.width];
  const width = ink.width + gaps.length * spacing;
  const data = new Uint8Array(width * ink.height);
  for (const [index, left] of cuts.slice(0, -1).entries()) {
    const right = cuts[index + 1] ?? left;
    for (let y = 0; y < ink.height; y++) {
      data.set(ink.data.subarray(y * ink.width + left, y * ink.width + right), y * width + left + index * spacing);
    }
  }
  return { data, width, height: ink.height };
}

/** Returns the number at the end of `Caption: 12.3M`, or all of `ink` when it has no space at a plausible column. */
export function cropLastWord(ink: Plane): Plane {
  const gaps = listColumnRanges(ink.width, (x) => listInkRows(ink, x).length < 2).filter(({ left, right }) => {
    const remainingWidth = (ink.width - right) / INK_TEXT_HEIGHT;
    return left >= INK_TEXT_HEIGHT && remainingWidth >= 2.1 && remainingWidth <= 8;
  });
  const maxGapWidth = Math.max(...gaps.map(({ left, right }) => right - left));
  const space = gaps.findLast(({ left, right }) => right - left >= Math.max(MIN_SPACE_WIDTH, maxGapWidth * 0.75));
  return space === undefined ? ink : cropColumns(ink, (space.left + space.right) / 2);
}

/** Returns the column after the `]` of a line that starts with `[`: the stroke of equal height near `expectedColumn`. */
export function findTagEnd(ink: Plane, expectedColumn: number): number | undefined {
  const columns = Array.from({ length: ink.width }, (_, x) => listInkRows(ink, x));
  const bracketHeight = Math.max(...columns.slice(0, INK_TEXT_HEIGHT / 2).map((rows) => rows.length));
  if (bracketHeight < INK_TEXT_HEIGHT * 0.7) return undefined;
  const stroke = listColumnRanges(ink.width, (x) => (columns[x]?.length ?? 0) >= bracketHeight * 0.91).find(
    ({ right }) => Math.abs(right - expectedColumn) <= expectedColumn * 0.22,
  );
  return stroke === undefined ? undefined : Math.min(ink.width - 1, stroke.right + 3);
}

/** Returns the ratio of width to height of the ink itself, without its margins. */
export function getInkAspect(ink: Plane): number {
  const columns = Array.from({ length: ink.width }, (_, x) => listInkRows(ink, x));
  const rows = columns.flat();
  if (rows.length === 0) return 0;
  const width = columns.findLastIndex(({ length }) => length > 0) - columns.findIndex(({ length }) => length > 0) + 1;
  return width / ((max(rows) ?? 0) - (min(rows) ?? 0) + 1);
}

/** Returns the mean stroke width of `ink` as a fraction of the line's height: twice its area over its perimeter. */
export function getStrokeWeight({ data, width }: Plane): number {
  let area = 0;
  let perimeter = 0;
  for (let index = 0; index < data.length - width; index++) {
    const value = data[index] ?? 0;
    area += value;
    perimeter += Math.sqrt((value - (data[index + 1] ?? 0)) ** 2 + (value - (data[index + width] ?? 0)) ** 2);
  }
  return perimeter === 0 ? 0 : (2 * area) / perimeter / INK_TEXT_HEIGHT;
}
