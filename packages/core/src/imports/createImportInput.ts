import type { ImportedPlayer, ImportInput } from './importInput.ts';
import { listSavedEntries, type ImportPreview, type PreviewEntry } from './previewImport.ts';

/** Returns the input of `importRecords` that saves what `preview` shows. */
export function createImportInput(preview: ImportPreview, createId: () => string): ImportInput {
  return {
    players: listSavedEntries(preview.entries).map((entry) => ({
      memberId: entry.member?.id ?? createId(),
      name: entry.member?.name ?? entry.name,
      action: getAction(entry),
      rank: entry.rank,
      aliases: [...entry.aliases],
      values: entry.changes.map(({ previousValue: _previousValue, ...importValue }) => importValue),
    })),
  };
}

function getAction({ member, isFormer, isReturning }: PreviewEntry): ImportedPlayer['action'] {
  if (member) return isReturning ? 'restore' : 'update';
  return isFormer ? 'addAsFormer' : 'add';
}
