import { createImportInput } from '../imports/createImportInput.ts';
import { detectLayout } from '../imports/detectLayout.ts';
import { importRecords } from '../imports/importCommands.ts';
import { previewImport, type ImportPreview, type PreviewOptions } from '../imports/previewImport.ts';
import type { Row } from '../imports/sheet.ts';
import type { TestAlliance } from './TestAlliance.ts';

/** Previews `rows` with the detected layout, by default as the R5 and adding unknown names. */
export function previewRows(
  alliance: TestAlliance,
  rows: readonly Row[],
  options: Partial<PreviewOptions> = {},
): ImportPreview {
  const sheet = { name: '', rows };
  const today = alliance.currentTime.slice(0, 10);
  return previewImport(alliance.view, sheet, detectLayout(sheet, { today, subject: null }), {
    actor: { memberId: alliance.leader.id, rank: 'R5' },
    currentTime: alliance.currentTime,
    defaultDate: today,
    eventId: null,
    addsMembers: true,
    decisions: new Map(),
    ...options,
  });
}

/** Previews `rows` and saves the preview. */
export async function importRows(
  alliance: TestAlliance,
  rows: readonly Row[],
  options: Partial<PreviewOptions> = {},
): Promise<void> {
  const input = createImportInput(previewRows(alliance, rows, options), () => alliance.createId());
  await alliance.execute(importRecords, input, alliance.getMember(options.actor?.memberId ?? alliance.leader.id));
}
