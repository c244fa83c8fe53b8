import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import { getCenterY, getHeight, getQuantile, getWidth, uniteBoxes, type Box } from '../pixels/box.ts';
import { extractInk } from '../pixels/ink.ts';
import { findLinesInRegion, type Page } from '../pixels/page.ts';
import { getSurroundingColor } from '../pixels/rgbImage.ts';
import type { ListRow } from './listRow.ts';

export interface RowPosition {
  readonly position: number | null;
  readonly isPinned: boolean;
}

const RENDERING: Rendering = { padding: 0.25, aspect: 1, gamma: 1.5, isRaw: true };
/** In rows. The list scrolls by pixels while the pinned row stays, so it is rarely on the list's grid. */
const MAX_GRID_OFFSET = 0.08;
const MIN_GREEN_DOMINANCE = 35;

function findPositionBox(page: Page, { nameBox, valueLine }: ListRow): Box | undefined {
  const { textHeight } = page;
  const centerY = getCenterY(uniteBoxes(nameBox, valueLine.box));
  // Positions are printed larger than the other text.
  const lines = findLinesInRegion(
    { ...page, textHeight: textHeight * 1.3 },
    {
      left: nameBox.left - textHeight * 13,
      top: centerY - textHeight * 2.5,
      right: nameBox.left,
      bottom: centerY + textHeight * 2.5,
    },
  );
  const candidates = lines.filter(
    (line) =>
      line.right < nameBox.left - textHeight * 4 &&
      getHeight(line) >= textHeight * 0.8 &&
      Math.abs(getCenterY(line) - centerY) <= textHeight * 1.3,
  );
  return maxBy(candidates, (line) => Math.min(getWidth(line), getHeight(line)));
}

async function readPrintedPosition(engine: OcrEngine, page: Page, row: ListRow): Promise<number | null> {
  const box = findPositionBox(page, row);
  if (box === undefined) return null;
  const ink = await extractInk(page.image, box, 'outlined');
  const { text } = await engine.recognizeLine(ink, RENDERING, { allowedCharacters: '0123456789' });
  return /^[1-9]\d{0,3}$/.test(text) ? Number(text) : null;
}

/** Returns each row's distance from the first, in cards, so that a card that was not found leaves a gap. */
function getGridOffsets(rows: readonly ListRow[]): number[] {
  const centers = rows.map(({ valueLine }) => getCenterY(valueLine.box));
  const distances = centers.slice(1).map((center, index) => center - (centers[index] ?? 0));
  const pitch = getQuantile(distances, 0.4);
  return [0, ...distances.map((distance) => distance / pitch)];
}

function isOnGreenCard({ image }: Page, { valueLine }: ListRow): boolean {
  const [red, green, blue] = getSurroundingColor(image, valueLine.box);
  return green - Math.max(red, blue) >= MIN_GREEN_DOMINANCE;
}

/** Numbers `rows` by the sequence that most printed positions agree on, which also covers medals and misread digits. */
export async function readPositions(
  engine: OcrEngine,
  page: Page,
  rows: readonly ListRow[],
  hasPinnedRow: boolean,
): Promise<RowPosition[]> {
  const printedPositions = await Promise.all(rows.map((row) => readPrintedPosition(engine, page, row)));
  const steps = getGridOffsets(rows);
  const indexes: number[] = [];
  // A heading between two cards adds less than a card's height.
  for (const step of steps) indexes.push((indexes.at(-1) ?? -1) + Math.max(1, Math.floor(step + 0.25)));

  const firstPositions = printedPositions.flatMap((position, index) =>
    position === null ? [] : [position - (indexes[index] ?? 0)],
  );
  const [firstPosition, voteCount] =
    maxBy(Object.entries(countBy(firstPositions.filter((position) => position >= 1))), ([, count]) => count) ?? [];

  const hasMajority = voteCount !== undefined && voteCount >= 2 && voteCount * 2 >= firstPositions.length;

  return rows.map((row, index) => {
    const printedPosition = printedPositions[index] ?? null;
    const position = hasMajority ? Number(firstPosition) + (indexes[index] ?? 0) : null;
    const isOffGrid = index >= 3 && Math.abs((steps[index] ?? 1) - 1) > MAX_GRID_OFFSET;
    const isPinned = hasPinnedRow && index === rows.length - 1 && (isOffGrid || isOnGreenCard(page, row));
    return { position: isPinned ? printedPosition : position, isPinned };
  });
}
