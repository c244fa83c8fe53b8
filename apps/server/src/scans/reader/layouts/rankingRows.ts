import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import { getCenterX, getCenterY, getHeight, getWidth, uniteBoxes, type Box } from '../pixels/box.ts';
import { findLinesInRegion, findWidestGap, type Page } from '../pixels/page.ts';
import { probeLine, type AmountField, type ProbedLine } from '../values/readAmount.ts';
import { findColumnLeft, getDigitCount, isNumeral, MAX_CANDIDATE_COUNT, type ListRow } from './listRow.ts';

/** In text heights: how far the centre of a card's lines can be from the centre of its value. */
const MAX_LINE_OFFSET = 1.7;
const MAX_CARD_PITCH = 10;

function isTextSized(line: Box, textHeight: number): boolean {
  return getHeight(line) >= textHeight * 0.55 && getHeight(line) <= textHeight * 2;
}

function listLinesLeftOf(valueBox: Box, { lines, textHeight }: Page): Box[] {
  return lines.filter(
    (line) =>
      isTextSized(line, textHeight) &&
      line.left < valueBox.left - textHeight * 3 &&
      line.left > valueBox.left - textHeight * 30 &&
      Math.abs(getCenterY(line) - getCenterY(valueBox)) <= textHeight * MAX_LINE_OFFSET,
  );
}

/** A value is the last text of its card. The ranking position is also a number, but has the name to its right. */
function isValueCandidate(line: Box, page: Page): boolean {
  const { lines, textHeight } = page;
  if (!isTextSized(line, textHeight) || getWidth(line) > getHeight(line) * 13) return false;
  const hasTextToTheRight = lines.some(
    (other) =>
      isTextSized(other, textHeight) &&
      getWidth(other) > textHeight * 2 &&
      other.left > line.right - textHeight &&
      other.left < line.right + textHeight * 12 &&
      Math.abs(getCenterY(other) - getCenterY(line)) <= textHeight * MAX_LINE_OFFSET,
  );
  return !hasTextToTheRight && listLinesLeftOf(line, page).length > 0;
}

/** Values are centred on some screens and right-aligned on others. */
function shareColumn(first: Box, second: Box, textHeight: number): boolean {
  return Math.min(Math.abs(getCenterX(first) - getCenterX(second)), Math.abs(first.right - second.right)) <= textHeight;
}

function selectValueColumn(lines: readonly ProbedLine[], textHeight: number): ProbedLine[] {
  const numerals = lines.filter(({ text }) => isNumeral(text));
  const columns = numerals.map(({ box }) => numerals.filter((other) => shareColumn(box, other.box, textHeight)));
  const column = maxBy(columns, (members) => sumBy(members, ({ text }) => getDigitCount(text))) ?? [];
  // A line below the first value is a value too, however badly the first pass read it. The header is above.
  const top = Math.min(...column.map(({ box }) => box.top));
  return lines.filter(
    (line) =>
      (line.box.top >= top || getDigitCount(line.text) >= 2) &&
      column.some(({ box }) => shareColumn(box, line.box, textHeight)),
  );
}

/** Returns the values that are so close to a long name on the same line that both were taken for one line. */
function splitMergedValues(page: Page, valueBoxes: readonly Box[]): Box[] {
  const { lines, textHeight } = page;
  return lines.flatMap((line) => {
    const neighbor = minBy(valueBoxes, (box) => Math.abs(getCenterY(box) - getCenterY(line)));
    if (neighbor === undefined || !isTextSized(line, textHeight)) return [];
    const distance = Math.abs(getCenterY(neighbor) - getCenterY(line)) / textHeight;
    const endsInColumn =
      Math.abs(line.right - neighbor.right) <= textHeight && line.left < neighbor.left - textHeight * 6;
    if (!endsInColumn || distance < MAX_LINE_OFFSET * 2 || distance > MAX_CARD_PITCH) return [];
    const left = findWidestGap(page, line, neighbor.left - textHeight, neighbor.left + textHeight);
    return [{ ...line, left }];
  });
}

function findRow(page: Page, valueLine: ProbedLine, nameLeft: number): ListRow | undefined {
  const { textHeight } = page;
  const centerY = getCenterY(valueLine.box);
  const lines = findLinesInRegion(page, {
    left: nameLeft,
    top: centerY - textHeight * 2.6,
    right: valueLine.box.left - 1,
    bottom: centerY + textHeight * 2.6,
  }).filter((line) => Math.abs(getCenterY(line) - centerY) <= textHeight * MAX_LINE_OFFSET);
  const [firstPart, ...otherParts] = lines.filter((line) => getCenterY(line) <= centerY + textHeight * 0.35);
  // A card that is cut off at the top shows its value and second line, but no name.
  if (firstPart === undefined) return undefined;
  const nameBox = otherParts.reduce(uniteBoxes, firstPart);
  if (nameBox.left > nameLeft + textHeight * 1.5) return undefined;
  const detailBox = lines.find((line) => line.top >= nameBox.bottom && line.left < nameLeft + textHeight);
  return { nameBox, valueLine, ...(detailBox && { detailBox }) };
}

/** Finds the cards of a ranking, which have the name on the left and the value on the right. */
export async function findRankingRows(engine: OcrEngine, page: Page, field: AmountField): Promise<ListRow[]> {
  const { image, lines, textHeight } = page;
  const candidates = lines.filter((line) => isValueCandidate(line, page)).slice(0, MAX_CANDIDATE_COUNT);
  const probedLines = await Promise.all(candidates.map((box) => probeLine(engine, image, box, field)));
  const separateLines = selectValueColumn(probedLines, textHeight);
  const mergedBoxes = splitMergedValues(
    page,
    separateLines.map(({ box }) => box),
  );
  const splitLines = await Promise.all(mergedBoxes.map((box) => probeLine(engine, image, box, field)));
  const valueLines = sortBy(
    [...separateLines, ...splitLines.filter(({ text }) => isNumeral(text))],
    ({ box }) => box.top,
  );

  const neighborLines = valueLines.flatMap(({ box }) => listLinesLeftOf(box, page));
  const nameLines = neighborLines.filter((line) => getWidth(line) > getHeight(line) * 2);
  const nameLeft = findColumnLeft(nameLines.length > 0 ? nameLines : neighborLines, textHeight);
  if (nameLeft === undefined) return [];
  return valueLines.flatMap((valueLine) => findRow(page, valueLine, nameLeft - 1) ?? []);
}
