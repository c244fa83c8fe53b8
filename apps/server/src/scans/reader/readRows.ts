import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { ScanKind, ScanLabel, ScanRow } from '@alliance/core/scans/reading';
import { findSelectedTab, readMvpLabel, readPowerLabel } from './layouts/labels.ts';
import type { ListRow } from './layouts/listRow.ts';
import { belongsToScreen, selectCardRows } from './layouts/listStructure.ts';
import { readPositions, type RowPosition } from './layouts/positions.ts';
import { findRankingRows } from './layouts/rankingRows.ts';
import { SCREENS_BY_KIND, type Screen } from './layouts/screens.ts';
import { findStackedRows } from './layouts/stackedRows.ts';
import { readNames, type NameReading } from './names/readNames.ts';
import { readTag } from './names/readTag.ts';
import type { OcrEngine } from './ocr/OcrEngine.ts';
import { uniteBoxes } from './pixels/box.ts';
import { toBoundingBox, type Page } from './pixels/page.ts';
import { markDoubtful, VALUE_CONFIDENCES, type AmountReading } from './values/amountVotes.ts';
import { checkDescendingOrder } from './values/descendingOrder.ts';
import { readAmount } from './values/readAmount.ts';
import { hasExpectedWidth, isClipped } from './values/valueGeometry.ts';

type ReadRow = ListRow & NameReading & { readonly amount: AmountReading };

const UNRANKED: RowPosition = { position: null, isPinned: false };

async function readCells(engine: OcrEngine, page: Page, screen: Screen, roster: ScanRoster): Promise<ReadRow[]> {
  const findRows = screen.layout === 'ranking' ? findRankingRows : findStackedRows;
  const rows = selectCardRows(page, await findRows(engine, page, screen.field), screen);
  const nameBoxes = rows.map(({ nameBox }) => nameBox);
  const [names, rowsWithAmounts] = await Promise.all([
    readNames(engine, page.image, nameBoxes, roster),
    Promise.all(
      rows.map(async (row) => ({ ...row, amount: await readAmount(engine, page.image, row.valueLine, screen.field) })),
    ),
  ]);
  const completeRows = rowsWithAmounts.flatMap((row, index) => {
    const name = names[index];
    return name === undefined ? [] : { ...row, ...name };
  });
  return completeRows.filter((row) => belongsToScreen(row, completeRows, screen, page.textHeight));
}

/** Lowers the confidence of the values that contradict their own size or the other `rows`. */
function checkAmounts(page: Page, screen: Screen, rows: readonly ReadRow[]): AmountReading[] {
  const { hasCaption, notations } = screen.field;
  const boxes = rows.map(({ valueLine }) => valueLine.box);
  const values = rows.map(({ valueLine, amount }) => ({ box: valueLine.box, value: amount.candidates[0] }));
  const amounts = rows.map(({ valueLine: { box }, amount }) => {
    const printed = { box, value: amount.candidates[0] };
    const hasPlausibleWidth = hasCaption || hasExpectedWidth(printed, values, notations.includes('grouped'));
    return hasPlausibleWidth && !isClipped(box, boxes, page.image) ? amount : markDoubtful(amount);
  });
  return screen.isRanked ? checkDescendingOrder(amounts) : amounts;
}

async function readLabels(
  engine: OcrEngine,
  page: Page,
  kind: ScanKind,
  rows: readonly ListRow[],
): Promise<(ScanLabel | null)[]> {
  const [firstRow] = rows;
  if (firstRow === undefined) return [];
  if (kind === 'resultsMail') return Promise.all(rows.map((row) => readMvpLabel(engine, page, row)));
  if (kind === 'participants') return Array<ScanLabel | null>(rows.length).fill(await readPowerLabel(engine, rows));
  const selectedTab = SCREENS_BY_KIND[kind].hasTabs ? findSelectedTab(page, firstRow) : null;
  return rows.map(() => selectedTab);
}

/** A participant's power needs its basis, and a board must be the one that the officer chose. */
function isLabelValid(kind: ScanKind, label: ScanLabel | null): boolean {
  if (kind === 'participants') return label !== null;
  return !SCREENS_BY_KIND[kind].hasTabs || label === null || label === kind;
}

function readRowTag(
  engine: OcrEngine,
  page: Page,
  screen: Screen,
  row: ReadRow,
  { allianceTag }: ScanRoster,
): Promise<string | null> {
  if (screen.tagLocation === 'none') return Promise.resolve(null);
  const [box, firstTag] = screen.tagLocation === 'detail' ? [row.detailBox, null] : [row.nameBox, row.tag];
  if (box === undefined || allianceTag === null) return Promise.resolve(firstTag);
  return readTag(engine, page.image, box, firstTag, allianceTag);
}

/** Reads the list of `kind` on `page`, from top to bottom. */
export async function readRows(engine: OcrEngine, page: Page, kind: ScanKind, roster: ScanRoster): Promise<ScanRow[]> {
  const screen = SCREENS_BY_KIND[kind];
  const rows = await readCells(engine, page, screen, roster);
  const [positions, labels, tags] = await Promise.all([
    screen.isRanked ? readPositions(engine, page, rows, screen.hasPinnedRow) : [],
    readLabels(engine, page, kind, rows),
    Promise.all(rows.map((row) => readRowTag(engine, page, screen, row, roster))),
  ]);
  // The pinned row is the last. It has a font size of its own and is outside the order.
  const listedRowCount = rows.length - Number(positions.at(-1)?.isPinned ?? false);
  const amounts = [rows.slice(0, listedRowCount), rows.slice(listedRowCount)].flatMap((group) =>
    checkAmounts(page, screen, group),
  );

  return rows.map((row, index) => {
    const { candidates, confidence } = amounts[index] ?? row.amount;
    const label = labels[index] ?? null;
    return {
      name: row.name,
      alternativeNames: row.alternativeNames,
      tag: tags[index] ?? null,
      value: candidates[0] ?? null,
      label,
      confidence:
        isLabelValid(kind, label) && !row.isNameDoubtful
          ? confidence
          : Math.min(confidence, VALUE_CONFIDENCES.doubtful),
      ...(positions[index] ?? UNRANKED),
      box: toBoundingBox(page, uniteBoxes(row.nameBox, row.valueLine.box)),
    };
  });
}
