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
import { getSurroundingColor } from '../pixels/rgbImage.ts';
import { parseAmountVote } from '../values/amountVotes.ts';
import { probeLine, type AmountField, type ProbedLine } from '../values/readAmount.ts';
import { findPowerLabel } from './captions.ts';
import { getDigitCount, isNumeral, MAX_CANDIDATE_COUNT, type ListRow } from './listRow.ts';

const DATE_OR_TIME_PATTERN = /\d{4}-\d|\b\d\d:\d\d\b(?![.,]\d)|\d\/\d/;
const GROUP_PATTERN = /\d ?[.,] ?\d{3}/;
/** Levels, counters and attack counts are smaller. */
const MIN_CAPTIONED_VALUE = 10_000;
/** The difference between colour channels. Mail cards are beige, and the score panel above them is blue and red. */
const MAX_MAIL_CARD_CHROMA = 60;

/** An icon or an avatar frame can extend a name to the left. */
function findLineAbove(line: Box, { lines, textHeight }: Page): Box | undefined {
  const linesAbove = lines.filter(
    (other) =>
      getCenterY(other) < line.top &&
      line.top - other.bottom <= Math.max(textHeight, getHeight(line)) * 1.6 &&
      other.left > line.left - textHeight * 7 &&
      other.left < line.left + textHeight * 1.2 &&
      getHorizontalOverlap(other, line) > textHeight * 0.3,
  );
  return maxBy(linesAbove, getCenterY);
}

function isValueCandidate(line: Box, page: Page, field: AmountField): boolean {
  const aspect = getWidth(line) / getHeight(line);
  if (findLineAbove(line, page) === undefined) return false;
  if (field.hasCaption) return aspect >= 3 && aspect <= 28;
  const color = getSurroundingColor(page.image, line);
  const isDigitSized = getHeight(line) >= page.textHeight * 0.6 && getHeight(line) <= page.textHeight * 1.5;
  return isDigitSized && aspect <= 12 && Math.max(...color) - Math.min(...color) <= MAX_MAIL_CARD_CHROMA;
}

/** A long caption of a participant fills its line, and the value wraps. */
function isWrappedCaption(text: string, field: AmountField): boolean {
  if (!field.hasCaption || field.style !== 'solid' || getDigitCount(text.slice(-10)) >= 3) return false;
  return text.endsWith(':') || findPowerLabel(text) !== null;
}

function holdsValue({ text }: ProbedLine, field: AmountField): boolean {
  if (!field.hasCaption) return isNumeral(text);
  if (DATE_OR_TIME_PATTERN.test(text) || text.startsWith('[')) return false;
  return (
    (parseAmountVote(text, field)?.value ?? 0) >= MIN_CAPTIONED_VALUE ||
    isWrappedCaption(text, field) ||
    GROUP_PATTERN.test(text)
  );
}

/** Returns the whole name in the rows of `line`, without whatever is left of `columnLeft`. */
function findNameBox(page: Page, line: Box, columnLeft: number, valueBox: Box): Box | undefined {
  const { textHeight } = page;
  const [firstPart, ...otherParts] = findLinesInRegion(page, {
    left: columnLeft - 1,
    top: line.top - textHeight * 0.3,
    right: columnLeft + textHeight * 20,
    bottom: Math.min(line.bottom + textHeight * 0.3, valueBox.top),
  }).toSorted((first, second) => first.left - second.left);
  if (firstPart === undefined) return undefined;
  // A double space or a decoration splits a name into several lines.
  const continuesName = (box: Box, part: Box): boolean =>
    part.left - box.right <= textHeight * 1.6 && Math.abs(getCenterY(part) - getCenterY(box)) < textHeight * 0.4;
  return otherParts.reduce((box, part) => (continuesName(box, part) ? uniteBoxes(box, part) : box), firstPart);
}

/** Returns the line below a caption that fills its own line. The region ends above the checkbox that the value touches. */
function findWrappedValue(page: Page, { box, text }: ProbedLine): Box | undefined {
  if (getDigitCount(text.slice(-10)) >= 3) return undefined;
  const region = { ...box, left: box.left - 1, top: box.bottom, bottom: box.bottom + getHeight(box) * 1.55 };
  return findLinesInRegion({ ...page, textHeight: getHeight(box) }, region).find(
    ({ left }) => left < box.left + getHeight(box),
  );
}

function hasSimilarSize(first: Box, second: Box): boolean {
  return (
    Math.abs(getWidth(first) / getWidth(second) - 1) <= 0.1 &&
    Math.abs(getHeight(first) / getHeight(second) - 1) <= 0.25
  );
}

/** Returns the lines that hold a value, and the badly read lines in a column of such lines. */
function selectValueLines(lines: readonly ProbedLine[], page: Page, field: AmountField): ProbedLine[] {
  const certainBoxes = lines.filter((line) => holdsValue(line, field)).map(({ box }) => box);
  return lines.filter(({ box, text }) => {
    if (certainBoxes.includes(box)) return true;
    const isOfKnownCard = certainBoxes.some(
      (other) => findLineAbove(other, page) === box || findLineAbove(box, page) === other,
    );
    const isAligned = certainBoxes.some(({ left }) => Math.abs(left - box.left) <= page.textHeight * 0.5);
    const hasValueSize = certainBoxes.some((other) => hasSimilarSize(box, other));
    return isAligned && !isOfKnownCard && !DATE_OR_TIME_PATTERN.test(text) && (hasValueSize || /\d/.test(text));
  });
}

/** Returns the lines above `line` on its card, nearest first. Only the Exercise MVP card has more than the name. */
function listLinesAbove(line: Box, page: Page, probedLines: readonly ProbedLine[], field: AmountField): Box[] {
  const lineAbove = findLineAbove(line, page);
  if (lineAbove === undefined) return [];
  const isStatistic =
    field.style === 'outlined' &&
    probedLines.some(({ box, text }) => box === lineAbove && /[a-z]{3}\W{1,2}\d/i.test(text));
  return isStatistic ? [lineAbove, ...listLinesAbove(lineAbove, page, probedLines, field)] : [lineAbove];
}

/** Finds the cards that have the value below the name, with the same left edge. */
export async function findStackedRows(engine: OcrEngine, page: Page, field: AmountField): Promise<ListRow[]> {
  const { image, lines, textHeight } = page;
  const candidates = lines.filter((line) => isValueCandidate(line, page, field)).slice(0, MAX_CANDIDATE_COUNT);
  const probedLines = await Promise.all(candidates.map((box) => probeLine(engine, image, box, field)));
  const cards = selectValueLines(probedLines, page, field).map((line) => ({
    line,
    linesAbove: listLinesAbove(line.box, page, probedLines, field),
  }));
  // Of several numbers on one card, the last is the value.
  const valueCards = cards.filter(
    ({ line }) => !cards.some(({ linesAbove }) => linesAbove.slice(0, -1).includes(line.box)),
  );

  const rows = await Promise.all(
    valueCards.map(async ({ line, linesAbove }): Promise<ListRow[]> => {
      const alignedLefts = valueCards
        .map((other) => other.line.box.left)
        .filter((left) => Math.abs(left - line.box.left) <= textHeight * 0.5);
      const nameLine = linesAbove.at(-1);
      const nameBox = nameLine && findNameBox(page, nameLine, getMedian(alignedLefts), line.box);
      if (nameBox === undefined) return [];
      const wrappedBox = field.style === 'solid' && field.hasCaption ? findWrappedValue(page, line) : undefined;
      if (wrappedBox === undefined) return [{ nameBox, valueLine: line }];
      const valueLine = await probeLine(engine, image, wrappedBox, field);
      return DATE_OR_TIME_PATTERN.test(valueLine.text) ? [] : [{ nameBox, captionLine: line, valueLine }];
    }),
  );
  // The line below a wrapped caption can also have been found as a value of its own.
  const captionBoxes = rows.flat().flatMap(({ captionLine }) => captionLine?.box ?? []);
  return rows
    .flat()
    .filter(
      ({ nameBox }) => !captionBoxes.some((box) => getCenterY(nameBox) > box.top && getCenterY(nameBox) < box.bottom),
    );
}
