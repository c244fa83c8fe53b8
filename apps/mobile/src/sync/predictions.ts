import type { Actor } from '@alliance/core/members/ranks';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import { ChangeSet, type Change } from '@alliance/core/records/ChangeSet';
import { OverlayView } from '@alliance/core/records/OverlayView';
import type { RecordView } from '@alliance/core/records/recordStore';
import { canReadRecord } from '@alliance/core/records/visibility';
import { findCommand } from '@alliance/core/registry/commands';
import type { StoredCommand } from './ReplicaStorage.ts';

/** Returns the changes that the server is expected to make for `storedCommand`, or throws its expected refusal. */
export async function predictChanges(view: RecordView, actor: Actor, storedCommand: StoredCommand): Promise<Change[]> {
  const command = findCommand(storedCommand.name);
  if (command?.mode !== 'predicted') return [];
  const records = new BufferedStore(view);
  await command.execute({ records, actor, currentTime: storedCommand.createdAt, emit: () => {} }, storedCommand.input);
  return records.changeSet.listChanges().filter(({ table, fields }) => canReadRecord(actor, table, fields));
}

/** Replays `queue` over `confirmedView`. A command that fails here stays queued, since the server has the last word. */
export async function replayQueue(
  confirmedView: RecordView,
  actor: Actor | null,
  queue: readonly StoredCommand[],
): Promise<ChangeSet> {
  const view = new OverlayView(confirmedView, new ChangeSet());
  if (!actor) return view.changeSet;
  for (const command of queue) view.changeSet.add(await predictChanges(view, actor, command).catch(() => []));
  return view.changeSet;
}
