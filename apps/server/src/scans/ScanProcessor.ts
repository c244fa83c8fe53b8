import { allianceProfiles } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import type { RecordStore } from '@alliance/core/records/recordStore';
import { Refusal } from '@alliance/core/records/refusal';
import { SCAN_TIMEOUT_MILLISECONDS, type ScanAllowance, type ScanResult } from '@alliance/core/scans/batch';
import { matchScanRows } from '@alliance/core/scans/matchScanRows';
import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { ScanKind, ScanReading } from '@alliance/core/scans/reading';
import { scanCorrections } from '@alliance/core/scans/tables';
import PQueue from 'p-queue';
import type { Caller } from '../auth/actors.ts';
import type { ServerContext } from '../serverContext.ts';
import { writeAllianceAsMember } from '../sync/writeAlliance.ts';
import { countUsedScans, getProcessingCutoff, requireScanAccess, selectBatches } from './scanBatches.ts';

const DEFAULT_MONTHLY_SCAN_LIMIT = 200;

export interface ScanSettings {
  /** Images per alliance and UTC month. */
  readonly monthlyLimit?: number;
  /** Covers the wait for the reader and both attempts. */
  readonly timeoutMilliseconds?: number;
}

interface Upload {
  readonly kind: ScanKind;
  readonly image: Buffer;
}

interface ReadTask extends Upload {
  readonly roster: ScanRoster;
}

async function loadRoster(records: RecordStore): Promise<ScanRoster> {
  const { tag } = await records.getOrThrow(allianceProfiles, {});
  const activeMembers = await records.listBy(members, 'status', 'active');
  return {
    allianceTag: tag === '' ? null : tag,
    members: activeMembers.map(({ id, name, aliases }) => ({ id, name, aliases })),
    corrections: await records.list(scanCorrections),
  };
}

/** Takes a batch from `processing` to `review` or `failed`. */
export class ScanProcessor {
  private readonly server: ServerContext;
  private readonly monthlyLimit: number;
  private readonly timeoutMilliseconds: number;
  /** Each alliance has at most one image in the reader's queue, so alliances take turns. */
  private readonly queuesByAllianceId = new Map<string, PQueue>();

  constructor(server: ServerContext, settings: ScanSettings) {
    this.server = server;
    this.monthlyLimit = settings.monthlyLimit ?? DEFAULT_MONTHLY_SCAN_LIMIT;
    this.timeoutMilliseconds = settings.timeoutMilliseconds ?? SCAN_TIMEOUT_MILLISECONDS;
  }

  async getAllowance(allianceId: string): Promise<ScanAllowance> {
    const { database, clock } = this.server;
    return { usedCount: await countUsedScans(database, allianceId, clock.getCurrentTime()), limit: this.monthlyLimit };
  }

  /** Reads `upload`, or without one the stored image. A batch that was read already returns its stored result. */
  async processBatch(caller: Caller, batchId: string, upload?: Upload): Promise<ScanResult> {
    const task = await this.reserveBatch(caller, batchId, upload);
    if ('rows' in task) return task;
    const batchUpdate = this.server.database
      .updateTable('scanBatches')
      .where('allianceId', '=', caller.allianceId)
      .where('id', '=', batchId)
      .where('status', '=', 'processing');
    try {
      const { rows, outcome } = await this.readInTurn(caller.allianceId, task);
      if (task.kind === 'resultsMail' && outcome === null) throw new Refusal('scanNoOutcome');
      if (task.kind !== 'resultsMail' && rows.length === 0) throw new Refusal('scanNoList');
      const result = { batchId, rows: matchScanRows(rows, task.roster), outcome };
      await batchUpdate.set({ status: 'review', result: JSON.stringify(result) }).execute();
      return result;
    } catch (error) {
      await batchUpdate.set({ status: 'failed' }).execute();
      throw error;
    }
  }

  /** Counts and stores under the alliance's lock, which keeps the allowance exact across requests and processes. */
  private reserveBatch(caller: Caller, batchId: string, upload?: Upload): Promise<ReadTask | ScanResult> {
    const { allianceId, userId } = caller;
    return writeAllianceAsMember(this.server, caller, async (context, transaction) => {
      const { records, currentTime } = context;
      await requireScanAccess(context);
      const batch = await selectBatches(transaction, allianceId, currentTime)
        .selectAll()
        .where('id', '=', batchId)
        .executeTakeFirst();
      if (batch?.result) return batch.result;
      if (batch?.status === 'saved') throw new Refusal('scanNotInReview');
      if (batch?.status === 'processing' && batch.startedAt > getProcessingCutoff(currentTime)) {
        throw new Refusal('scanInProgress');
      }
      const content = upload ?? (batch?.image && { kind: batch.kind, image: batch.image });
      if (!content) throw new Refusal('scanExpired');
      if ((await countUsedScans(transaction, allianceId, currentTime)) >= this.monthlyLimit) {
        throw new Refusal('scanAllowanceUsed', { limit: this.monthlyLimit });
      }

      const fields = { ...content, status: 'processing', startedAt: currentTime, result: null } as const;
      await transaction
        .insertInto('scanBatches')
        .values({ ...fields, allianceId, id: batchId, createdBy: userId })
        .onConflict((conflict) => conflict.columns(['allianceId', 'id']).doUpdateSet(fields))
        .execute();
      return { ...content, roster: await loadRoster(records) };
    });
  }

  private async readInTurn(allianceId: string, task: ReadTask): Promise<ScanReading> {
    const signal = AbortSignal.timeout(this.timeoutMilliseconds);
    const queue = this.queuesByAllianceId.get(allianceId) ?? new PQueue({ concurrency: 1 });
    this.queuesByAllianceId.set(allianceId, queue);
    try {
      return await queue.add(() => this.readWithRetry(task, signal), { signal });
    } catch (error) {
      this.server.logger.warn(error, `Scan of kind ${task.kind} failed`);
      throw new Refusal(signal.aborted ? 'scanTimedOut' : 'scanFailed');
    } finally {
      void queue.onIdle().then(() => this.queuesByAllianceId.delete(allianceId));
    }
  }

  private async readWithRetry({ image, kind, roster }: ReadTask, signal: AbortSignal): Promise<ScanReading> {
    const readImage = (): Promise<ScanReading> => this.server.scanReader.read(image, kind, { roster, signal });
    try {
      return await readImage();
    } catch (error) {
      signal.throwIfAborted();
      this.server.logger.warn(error, `Retrying a scan of kind ${kind}`);
      return readImage();
    }
  }
}
