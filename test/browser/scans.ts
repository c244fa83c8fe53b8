import type { ScanRow } from '@alliance/core/scans/reading';
import { drawLeaderboard, type DrawnRow, type LeaderboardKind } from '../scans/reader/drawLeaderboard.ts';
import type { TestServer } from '../support/TestServer.ts';
import type { Phone } from './Phone.ts';

const FIRST_ROW_TOP = 218;
const ROW_PITCH = 122;

/** `reading` is what the reader makes of the drawn row, where that differs. */
export type ArrangedRow = DrawnRow & { readonly reading?: Partial<ScanRow> };

/** Draws a screenshot of `rows` and makes the fake reader answer its upload with them. */
export function arrangeScreenshot(
  server: TestServer,
  kind: LeaderboardKind,
  rows: readonly ArrangedRow[],
  firstPosition = 1,
): Promise<Buffer> {
  const isRanked = kind !== 'members' && kind !== 'participants';
  server.fakes.scanReader.queueRows(
    rows.map(({ name, value, reading }, index) => ({
      name,
      value,
      position: isRanked ? firstPosition + index : null,
      box: { left: 60, top: FIRST_ROW_TOP + index * ROW_PITCH, width: 480, height: 68 },
      ...reading,
    })),
  );
  return drawLeaderboard(kind, rows, { firstPosition });
}

export async function pickScreenshots(phone: Phone, images: readonly Buffer[]): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(/^Choose (the screenshot|screenshots)$/).click();
  await (
    await chooser
  ).setFiles(images.map((buffer, index) => ({ name: `screenshot-${index}.png`, mimeType: 'image/png', buffer })));
}
