import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { getMedian, getWidth, type Box } from '../pixels/box.ts';
import type { ProbedLine } from '../values/readAmount.ts';

/** The cells of one card, found but not yet read in full. */
export interface ListRow {
  readonly nameBox: Box;
  readonly valueLine: ProbedLine;
  /** The caption, when the value wraps to a line of its own. */
  readonly captionLine?: ProbedLine;
  /** The line below the name in a ranking, which is the alliance on the VS screen. */
  readonly detailBox?: Box;
}

/** Returns the left edge that most of the text in `lines` is aligned to, or undefined when `lines` is empty. */
export function findColumnLeft(lines: readonly Box[], textHeight: number): number | undefined {
  const columns = lines.map((line) => lines.filter(({ left }) => Math.abs(left - line.left) <= textHeight * 0.25));
  const column = maxBy(columns, (alignedLines) => sumBy(alignedLines, getWidth));
  return column === undefined ? undefined : getMedian(column.map(({ left }) => left));
}

export function getDigitCount(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Whether `text` is a number and nothing else, allowing for one or two misread characters. */
export function isNumeral(text: string): boolean {
  const digitCount = getDigitCount(text);
  return !/[#:/+%]|\d-\d/.test(text) && digitCount > 0 && digitCount >= text.replace(/[\s.,'‘]/g, '').length * 0.65;
}

/** Bounds the OCR passes for an image that is full of text. A screen of the game has about 20 candidate lines. */
export const MAX_CANDIDATE_COUNT = 120;
