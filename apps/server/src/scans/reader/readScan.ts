import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { BoundingBox, ScanKind, ScanOutcome, ScanReading, ScanRow } from '@alliance/core/scans/reading';
import { findPowerLabel } from './layouts/captions.ts';
import { readPositions } from './layouts/positions.ts';
import { findRankingRows } from './layouts/rankingRows.ts';
import { readScorePanel } from './layouts/scorePanel.ts';
import { SCREENS_BY_KIND } from './layouts/screens.ts';
import { findStackedRows } from './layouts/stackedRows.ts';
import { readNames } from './names/readNames.ts';
import type { OcrEngine } from './ocr/OcrEngine.ts';
import { uniteBoxes, type Box } from './pixels/box.ts';
import { analyzePage, type Page } from './pixels/page.ts';
import { decodeImage, expandBox } from './pixels/rgbImage.ts';
import { checkDescendingOrder } from './values/descendingOrder.ts';
import { readAmount } from './values/readAmount.ts';

export interface ScanTask {
  readonly image: Uint8Array;
  readonly kind: ScanKind;
  readonly roster: ScanRoster;
}

/** Adds a margin to `box` and converts it to pixels of the upload. */
function toBoundingBox({ image, textHeight }: Page, box: Box): BoundingBox {
  const { left, top, right, bottom } = expandBox(image, box, textHeight * 0.6, textHeight * 0.6);
  return {
    left: Math.floor(left / image.scale),
    top: Math.floor(top / image.scale),
    width: Math.floor((right - left - 1) / image.scale),
    height: Math.floor((bottom - top - 1) / image.scale),
  };
}

async function readOutcome(engine: OcrEngine, page: Page): Promise<ScanOutcome | null> {
  const panel = await readScorePanel(engine, page);
  const [ownScore] = panel?.ownScore.candidates ?? [];
  const [opponentScore] = panel?.opponentScore.candidates ?? [];
  if (panel === undefined || ownScore === undefined || opponentScore === undefined) return null;
  const result = ownScore > opponentScore ? 'win' : 'loss';
  return {
    result: ownScore === opponentScore ? null : result,
    ownScore,
    opponentScore,
    confidence: Math.min(panel.ownScore.confidence, panel.opponentScore.confidence),
    box: toBoundingBox(page, panel.box),
  };
}

async function readRows(engine: OcrEngine, page: Page, { kind, roster }: ScanTask): Promise<ScanRow[]> {
  const screen = SCREENS_BY_KIND[kind];
  const findRows = screen.layout === 'ranking' ? findRankingRows : findStackedRows;
  const rows = await findRows(engine, page, screen.field);
  const [names, amounts, positions] = await Promise.all([
    readNames(
      engine,
      page.image,
      rows.map(({ nameBox }) => nameBox),
      roster,
    ),
    Promise.all(rows.map(({ valueLine }) => readAmount(engine, page.image, valueLine, screen.field))),
    screen.isRanked ? readPositions(engine, page, rows, screen.hasPinnedRow) : [],
  ]);
  const listedAmounts = amounts.filter((_, index) => !positions[index]?.isPinned);
  const checkedAmounts = screen.isRanked ? checkDescendingOrder(listedAmounts) : [];

  return rows.flatMap((row, index) => {
    const name = names[index];
    const amount = checkedAmounts[index] ?? amounts[index];
    if (name === undefined || amount === undefined) return [];
    const label = kind === 'participants' ? findPowerLabel(row.caption ?? '') : null;
    return {
      ...name,
      value: amount.candidates[0] ?? null,
      label,
      confidence: Math.min(amount.confidence, kind === 'participants' && label === null ? 0.4 : 1),
      position: positions[index]?.position ?? null,
      isPinned: positions[index]?.isPinned ?? false,
      box: toBoundingBox(page, uniteBoxes(row.nameBox, row.valueLine.box)),
    };
  });
}

export async function readScan(engine: OcrEngine, task: ScanTask): Promise<ScanReading> {
  const [{ image, originalWidth, originalHeight }] = await Promise.all([decodeImage(task.image), engine.start()]);
  const page = analyzePage(image);
  const [rows, outcome] = await Promise.all([
    readRows(engine, page, task),
    task.kind === 'resultsMail' ? readOutcome(engine, page) : null,
  ]);
  return { imageWidth: originalWidth, imageHeight: originalHeight, rows, outcome };
}
