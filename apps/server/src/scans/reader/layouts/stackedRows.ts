import maxBy from 'lodash/maxBy.js';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getMedian,
  getWidth,
  uniteBoxes,
  type Box,
} from '../pixels/box.ts';
import { findLinesInRegion, type Page } from '../pixels/page.ts';
import { parseAmountVote } from '../values/amountVotes.ts';
import { probeLine, type AmountField, type ProbedLine } from '../values/readAmount.ts';
import { getDigitCount, isNumeral, MAX_CANDIDATE_COUNT, type ListRow } from './listRow.ts';

const DATE_OR_TIME_PATTERN = /\d{4}-\d|\d\d:\d\d|\d\/\d/;
/** Levels, counters and attack counts are smaller. */
const MIN_CAPTIONED_VALUE = 10_000;

/** An icon or an avatar frame can extend a name to the left. */
function findLineAbove(line: Box, { lines, textHeight }: Page): Box | undefined {
  const linesAbove = lines.filter(
    (other) =>
      getCenterY(other) < line.top &&
      line.top - other.bottom <= Math.max(textHeight, getHeight(line)) * 1.6 &&
      other.left > line.left - textHeight * 4 &&
      other.left < line.left + textHeight * 1.2 &&
      getHorizontalOverlap(other, line) > textHeight * 0.3,
  );
  return maxBy(linesAbove, getCenterY);
}

function holdsValue({ text }: ProbedLine, field: AmountField): boolean {
  if (!field.hasCaption) return isNumeral(text);
  if (DATE_OR_TIME_PATTERN.test(text)) return false;
  const vote = parseAmountVote(text, field);
  return vote !== undefined && vote.value >= MIN_CAPTIONED_VALUE && !/[[\]]/.test(text);
}

/** Returns the whole name in the rows of `line`, without whatever is left of the column's edge. */
function findNameBox(page: Page, line: Box, columnLeft: number, valueBox: Box): Box | undefined {
  const { textHeight } = page;
  const parts = findLinesInRegion(page, {
    left: columnLeft - 1,
    top: line.top - textHeight * 0.3,
    right: columnLeft + textHeight * 20,
    bottom: Math.min(line.bottom + textHeight * 0.3, valueBox.top),
  }).toSorted((first, second) => first.left - second.left);
  const [firstPart, ...otherParts] = parts;
  if (firstPart === undefined) return undefined;
  // A double space or a decoration splits a name into several lines.
  return otherParts.reduce(
    (box, part) =>
      part.left - box.right <= textHeight * 1.6 && Math.abs(getCenterY(part) - getCenterY(box)) < textHeight * 0.4
        ? uniteBoxes(box, part)
        : box,
    firstPart,
  );
}

/** Finds the cards that have the value below the name, with the same left edge. */
export async function findStackedRows(engine: OcrEngine, page: Page, field: AmountField): Promise<ListRow[]> {
  const { image, lines, textHeight } = page;
  const [minAspect, maxAspect] = field.hasCaption ? [3, 26] : [0.3, 12];
  const candidates = lines.filter((line) => {
    const aspect = getWidth(line) / getHeight(line);
    return aspect >= minAspect && aspect <= maxAspect && findLineAbove(line, page) !== undefined;
  });
  const probedLines = await Promise.all(
    candidates.slice(0, MAX_CANDIDATE_COUNT).map((box) => probeLine(engine, image, box, field)),
  );
  const certainLines = probedLines.filter((line) => holdsValue(line, field));
  const certainBoxes = new Set<Box | undefined>(certainLines.map(({ box }) => box));
  const nameLines = new Set(certainLines.map(({ box }) => findLineAbove(box, page)));

  return probedLines.flatMap((valueLine) => {
    const { box, text } = valueLine;
    const column = certainLines.filter((other) => Math.abs(other.box.left - box.left) <= textHeight * 0.5);
    const lineAbove = findLineAbove(box, page);
    if (column.length === 0 || lineAbove === undefined) return [];
    // A badly read line in a column of values is a value too, unless it is another line of a known card.
    const isOtherLine = nameLines.has(box) || certainBoxes.has(lineAbove) || DATE_OR_TIME_PATTERN.test(text);
    if (!certainBoxes.has(box) && (isOtherLine || getDigitCount(text) === 0)) return [];

    const nameBox = findNameBox(page, lineAbove, getMedian(column.map((other) => other.box.left)), box);
    return nameBox === undefined ? [] : [{ nameBox, valueLine, caption: text }];
  });
}
