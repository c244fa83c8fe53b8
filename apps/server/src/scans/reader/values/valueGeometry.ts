import sumBy from 'lodash/sumBy.js';
import { getHeight, getMedian, getWidth, type Box } from '../pixels/box.ts';

export interface PrintedValue {
  readonly box: Box;
  readonly value: number | undefined;
}

/** Relative to other digits: in the game's main font, and in the fonts of other interface languages. */
const WIDTHS_OF_ONE = [0.7, 1];
const SEPARATOR_WIDTH = 0.42;
/** In digits. A lost or an added `1` changes the width by more. */
const MAX_WIDTH_ERROR = 0.6;
const MIN_ROW_COUNT = 3;
const MIN_RELATIVE_HEIGHT = 0.8;
const MAX_DIGIT_GAP = 0.2;

function getWidthInDigits(value: number, widthOfOne: number, isGrouped: boolean): number {
  const digits = String(value);
  const separatorCount = isGrouped ? Math.floor((digits.length - 1) / 3) : 0;
  return sumBy(Array.from(digits), (digit) => (digit === '1' ? widthOfOne : 1)) + separatorCount * SEPARATOR_WIDTH;
}

/** Returns whether the width of `printed` fits its number of digits, given the widths of all `values` in its column. */
export function hasExpectedWidth(printed: PrintedValue, values: readonly PrintedValue[], isGrouped: boolean): boolean {
  const { box, value } = printed;
  if (value === undefined || values.length < MIN_ROW_COUNT) return true;
  return WIDTHS_OF_ONE.some((widthOfOne) => {
    const digitWidth = getMedian(
      values.flatMap((other) =>
        other.value === undefined ? [] : getWidth(other.box) / getWidthInDigits(other.value, widthOfOne, isGrouped),
      ),
    );
    return Math.abs(getWidth(box) / digitWidth - getWidthInDigits(value, widthOfOne, isGrouped)) <= MAX_WIDTH_ERROR;
  });
}

/** Returns whether `box` is cut by the edge of the image, or lower than the other `boxes` because the list scrolled. */
export function isClipped(box: Box, boxes: readonly Box[], image: { width: number; height: number }): boolean {
  // A cut between two digits leaves their gap.
  const touchesEdge =
    box.top === 0 ||
    box.bottom === image.height ||
    Math.min(box.left, image.width - box.right) <= getHeight(box) * MAX_DIGIT_GAP;
  return touchesEdge || getHeight(box) < getMedian(boxes.map(getHeight)) * MIN_RELATIVE_HEIGHT;
}
