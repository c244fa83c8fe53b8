import type { ScanLabel } from '@alliance/core/scans/reading';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { ENGLISH_RENDERINGS, FOREIGN_RENDERING } from '../names/readNames.ts';
import { FOREIGN_LANGUAGES } from '../ocr/languages.ts';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import { getCenterY, getHorizontalOverlap, getMedian, getWidth, uniteBoxes, type Box } from '../pixels/box.ts';
import { extractInk } from '../pixels/ink.ts';
import type { Page } from '../pixels/page.ts';
import { getLuma, getSurroundingColor } from '../pixels/rgbImage.ts';
import { CAPTION_RENDERINGS } from '../values/readAmount.ts';
import { findMvpLabel, findPowerLabel } from './captions.ts';
import type { ListRow } from './listRow.ts';

const CANYON_TABS = ['total', 'battle', 'assist', 'strategy'] as const;
const MIN_SELECTED_TAB_CONTRAST = 12;

/** Returns the power basis of a participants list, whose rows all have the same caption. */
export async function readPowerLabel(engine: OcrEngine, rows: readonly ListRow[]): Promise<ScanLabel | null> {
  const captionLines = rows.map(({ captionLine, valueLine }) => captionLine ?? valueLine);
  const labels = new Set(captionLines.flatMap(({ text }) => findPowerLabel(text) ?? []));
  if (labels.size > 0) return labels.size === 1 ? ([...labels][0] ?? null) : null;

  const attempts = [
    ...CAPTION_RENDERINGS.slice(1, 4).map((rendering) => ({ rendering, language: 'eng' as const })),
    ...FOREIGN_LANGUAGES.map((language) => ({ rendering: FOREIGN_RENDERING, language })),
  ];
  for (const { rendering, language } of attempts) {
    for (const { ink } of captionLines.slice(0, 2)) {
      const label = findPowerLabel((await engine.recognizeLine(ink, rendering, { language })).text);
      if (label !== null) return label;
    }
  }
  return null;
}

/** Returns the category that is printed left of the avatar of an MVP entry. */
export async function readMvpLabel(engine: OcrEngine, page: Page, row: ListRow): Promise<ScanLabel | null> {
  const { image, lines, textHeight } = page;
  const centerY = getCenterY(uniteBoxes(row.nameBox, row.valueLine.box));
  const captionBox = lines.find(
    (line) =>
      line.right < row.nameBox.left &&
      getWidth(line) > textHeight * 3 &&
      Math.abs(getCenterY(line) - centerY) < textHeight * 1.2,
  );
  if (captionBox === undefined) return null;
  const ink = await extractInk(image, captionBox, 'solid');
  return findMvpLabel((await engine.recognizeLine(ink, ENGLISH_RENDERINGS[0])).text);
}

/** Returns the Canyon board whose tab has a darker background, or null when four tabs are not above `firstRow`. */
export function findSelectedTab({ image, lines, textHeight }: Page, firstRow: ListRow): ScanLabel | null {
  const linesAbove = lines.filter(
    (line) =>
      getWidth(line) > textHeight * 1.5 &&
      line.bottom < firstRow.nameBox.top &&
      line.top > firstRow.nameBox.top - textHeight * 7,
  );
  // A caption can wrap, so the widest of overlapping lines stands for its tab.
  const isWidest = (line: Box): boolean =>
    minBy(
      linesAbove.filter((other) => getHorizontalOverlap(line, other) > 0),
      (other) => -getWidth(other),
    ) === line;
  const captions = sortBy(linesAbove.filter(isWidest), 'left');
  if (captions.length !== CANYON_TABS.length) return null;

  const lumas = captions.map((caption) => getLuma(...getSurroundingColor(image, caption)));
  const selectedTabs = CANYON_TABS.filter(
    (_, index) => getMedian(lumas) - (lumas[index] ?? 0) >= MIN_SELECTED_TAB_CONTRAST,
  );
  return selectedTabs.length === 1 ? (selectedTabs[0] ?? null) : null;
}
