import { randomUUID } from 'node:crypto';
import { createActivityEntries } from '@alliance/core/activity/createActivityEntries';
import { activityEntries, type ActivitySource } from '@alliance/core/activity/tables';
import { WriteDiff } from '@alliance/core/activity/WriteDiff';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import type { CommandContext, WriteContext } from '@alliance/core/records/command';
import { Refusal } from '@alliance/core/records/refusal';
import type { AllianceEvent } from '@alliance/core/registry/events';
import { encodeChanges } from '@alliance/core/sync/protocol';
import { sql } from 'kysely';
import { getActor, type Caller } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import { writeChanges } from '../database/writeChanges.ts';
import type { ServerContext } from '../serverContext.ts';
import { notifyChange } from './changeChannel.ts';

export type WriteServices = Pick<ServerContext, 'database' | 'clock' | 'jobs'>;

/**
 * Serializes the writes of one alliance. Read the actor in a later statement: a query that joins the locked row
 * returns the rank from before the lock was granted.
 */
export async function lockAlliance(transaction: Database, allianceId: string): Promise<void> {
  await transaction
    .selectFrom('alliances')
    .select('id')
    .where('id', '=', allianceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('notMember'));
}

/** One version of an alliance. It is the only way in which a record table changes. The alliance must be locked. */
export class AllianceWrite {
  readonly context: WriteContext;
  private readonly server: WriteServices;
  private readonly transaction: Database;
  private readonly allianceId: string;
  private readonly records: BufferedStore;
  private readonly events: AllianceEvent[] = [];

  constructor(server: WriteServices, transaction: Database, allianceId: string) {
    this.server = server;
    this.transaction = transaction;
    this.allianceId = allianceId;
    this.records = new BufferedStore(new PostgresRecordSource(transaction, allianceId));
    this.context = {
      records: this.records,
      currentTime: server.clock.getCurrentTime(),
      emit: (event) => void this.events.push(event),
    };
  }

  /** Adds the activity log entries for the changes that the member `actorId` has made in this write. */
  async putActivityEntries(actorId: string, source: ActivitySource): Promise<void> {
    const diff = new WriteDiff(new PostgresRecordSource(this.transaction, this.allianceId), this.records.changeSet);
    const origin = { actorId, source, occurredAt: this.context.currentTime };
    for (const entry of await createActivityEntries(diff, origin, randomUUID)) this.records.put(activityEntries, entry);
  }

  /** Writes the records, the log entry and the jobs. `origin` identifies the command that caused them. */
  async save(origin?: { clientId: string; sequence: number }): Promise<void> {
    const { transaction, allianceId } = this;
    const changes = this.records.changeSet.listChanges();
    await this.server.jobs.enqueueEvents(transaction, allianceId, this.events);
    if (changes.length === 0 && !origin) return;

    await writeChanges(transaction, allianceId, changes);
    const loggedChanges = encodeChanges(changes.filter((change) => change.table.readers !== 'server'));
    await sql`
      with alliance as (update alliances set version = version + 1 where id = ${allianceId} returning id, version)
      insert into change_log (alliance_id, version, changes, client_id, sequence, created_at)
      select id, version, ${JSON.stringify(loggedChanges)}, ${origin?.clientId ?? null}, ${origin?.sequence ?? null}, ${this.context.currentTime}
      from alliance
      returning ${notifyChange(allianceId)}
    `.execute(transaction);
  }

  /** Writes the records without a version, a log entry or a notification, so that no other phone can notice. */
  async saveUnlogged(): Promise<void> {
    const changes = this.records.changeSet.listChanges();
    const syncedChange = changes.find((change) => change.table.readers !== 'server');
    if (syncedChange) throw new Error(`An unlogged write changed the synced table ${syncedChange.table.name}`);
    await writeChanges(this.transaction, this.allianceId, changes);
  }
}

function runLockedWrite<TResult>(
  server: WriteServices,
  allianceId: string,
  write: (allianceWrite: AllianceWrite, transaction: Database) => Promise<TResult>,
): Promise<TResult> {
  return server.database.transaction().execute(async (transaction) => {
    await lockAlliance(transaction, allianceId);
    const allianceWrite = new AllianceWrite(server, transaction, allianceId);
    const result = await write(allianceWrite, transaction);
    await allianceWrite.save();
    return result;
  });
}

/** Runs `write` in a locked transaction, for a change that no member makes. */
export function writeAlliance<TResult>(
  server: WriteServices,
  allianceId: string,
  write: (context: WriteContext, transaction: Database) => Promise<TResult>,
): Promise<TResult> {
  return runLockedWrite(server, allianceId, ({ context }, transaction) => write(context, transaction));
}

/** Runs `write` for a route, with the caller's rank as it stands under the lock. The activity log shows `source`. */
export function writeAllianceAsMember<TResult>(
  server: WriteServices,
  caller: Caller,
  write: (context: CommandContext, transaction: Database) => Promise<TResult>,
  source: ActivitySource = 'manual',
): Promise<TResult> {
  return runLockedWrite(server, caller.allianceId, async (allianceWrite, transaction) => {
    const actor = await getActor(transaction, caller);
    const result = await write({ ...allianceWrite.context, actor }, transaction);
    await allianceWrite.putActivityEntries(actor.memberId, source);
    return result;
  });
}
