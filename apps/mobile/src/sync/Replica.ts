import { ChangeSet, type Change } from '@alliance/core/records/ChangeSet';
import { OverlayView } from '@alliance/core/records/OverlayView';
import { RecordSet } from '@alliance/core/records/RecordSet';
import { Refusal } from '@alliance/core/records/refusal';
import {
  decodeChanges,
  getDefaultHistoryStart,
  hasSameScope,
  type Outcome,
  type Update,
} from '@alliance/core/sync/protocol';
import { addWeeks } from '@alliance/core/time/calendar';
import type { Clock } from '@alliance/core/time/timestamp';
import { Mutex } from 'async-mutex';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { ObservableView } from './ObservableView.ts';
import { predictChanges, replayQueue } from './predictions.ts';
import { isRefusal } from './refusals.ts';
import type { ReplicaState, ReplicaStorage, ReplicaWrite, StoredCommand } from './ReplicaStorage.ts';

/** The weeks of history that load before the first screen. */
const RECENT_WEEK_COUNT = 2;

/** The phone's copy of an alliance and its command queue. Memory changes only after SQLite has committed. */
export class Replica {
  readonly view = new ObservableView();
  state: ReplicaState;
  /** Queued and refused commands, oldest first. */
  commands: readonly StoredCommand[] = [];
  isHistoryLoaded = false;
  /** Called after a command leaves the queue. Its `refusal` is null when the server accepted it. */
  onSettled: (command: StoredCommand) => void = () => {};
  private readonly storage: ReplicaStorage;
  private readonly clock: Clock;
  private readonly recentStart: string;
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(storage: ReplicaStorage, clock: Clock, state: ReplicaState) {
    this.storage = storage;
    this.clock = clock;
    this.state = state;
    this.recentStart = addWeeks(clock.getCurrentTime().slice(0, 10), -RECENT_WEEK_COUNT);
    makeObservable(this, { state: observableRef, commands: observableRef, isHistoryLoaded: observableRef });
  }

  /** Loads the queue and the current records. Call `loadStoredHistory` before applying an update. */
  static async open(storage: ReplicaStorage, clock: Clock, createId: () => string): Promise<Replica> {
    const historyStart = getDefaultHistoryStart(clock.getCurrentTime());
    const state = (await storage.readState()) ?? { clientId: createId(), nextSequence: 1, cursor: null, historyStart };
    const replica = new Replica(storage, clock, state);
    const commands = await storage.readCommands();
    await replica.publishChanges(state, commands, await storage.readRecordsFrom(replica.recentStart));
    return replica;
  }

  get queue(): StoredCommand[] {
    return this.commands.filter(isQueued);
  }

  /** Drops the history that has left the window, then loads the rest. */
  loadStoredHistory(): Promise<void> {
    return this.runExclusive(async () => {
      const historyStart = getDefaultHistoryStart(this.clock.getCurrentTime());
      const state = historyStart > this.state.historyStart ? { ...this.state, historyStart } : this.state;
      if (state !== this.state) await this.storage.pruneHistory(state);
      await this.publishChanges(state, this.commands, await this.storage.readRecordsBefore(this.recentStart));
      runInAction(() => (this.isHistoryLoaded = true));
    });
  }

  /** Queues a command and shows its prediction. Throws, and queues nothing, when the prediction is a refusal. */
  enqueue(name: string, input: unknown): Promise<StoredCommand> {
    return this.runExclusive(async () => {
      const { cursor, nextSequence } = this.state;
      if (!cursor) throw new Refusal('offline');
      const command = { sequence: nextSequence, name, input, createdAt: this.clock.getCurrentTime(), refusal: null };
      const changes = await predictChanges(this.view, cursor, command).catch((error: unknown) => {
        // The server may hold a record that is outside this phone's history window.
        if (isRefusal(error, 'notFound')) return [];
        throw error;
      });
      const state = { ...this.state, nextSequence: nextSequence + 1 };
      await this.save({ state, savedCommands: [command] });
      runInAction(() => {
        this.state = state;
        this.commands = [...this.commands, command];
        this.view.addPredictions(changes);
      });
      return command;
    });
  }

  /** Returns false, and applies nothing, for a delta that does not continue from this cache. */
  applyUpdate(update: Update): Promise<boolean> {
    return this.runExclusive(async () => {
      const { cursor } = this.state;
      if (update.type === 'snapshot') {
        const state = { ...this.state, cursor: update.cursor, historyStart: update.historyStart };
        await this.commit({ state, isSnapshot: true, changes: decodeChanges(update.changes) }, update.lastOutcome);
      } else if (!cursor || !hasSameScope(cursor, update.cursor) || update.fromVersion > cursor.version) {
        return false;
      } else if (update.cursor.version > cursor.version) {
        await this.commit(
          { state: { ...this.state, cursor: update.cursor }, changes: decodeChanges(update.changes) },
          update.lastOutcome,
        );
      } else if (this.listSettledCommands(update.lastOutcome).length > 0) {
        await this.commit({ state: this.state }, update.lastOutcome);
      }
      return true;
    });
  }

  /** Records the outcome of a command that the server rejected without an update. */
  applyOutcome(outcome: Outcome): Promise<void> {
    return this.runExclusive(() => this.commit({ state: this.state }, outcome));
  }

  dismissRefusal({ sequence }: StoredCommand): Promise<void> {
    return this.runExclusive(async () => {
      const deletedCommands = this.commands.filter((command) => command.sequence === sequence && !isQueued(command));
      await this.save({ state: this.state, deletedCommands });
      runInAction(() => (this.commands = this.commands.filter((command) => !deletedCommands.includes(command))));
    });
  }

  /** Resolves once no write is in progress. Later writes throw, so the caller can clear the storage. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.mutex.waitForUnlock();
  }

  private runExclusive<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Refusal('notMember');
      return operation();
    });
  }

  /** Commands are sent one at a time, so each one before `outcome` was either accepted or is already marked refused. */
  private listSettledCommands(outcome: Outcome | null): StoredCommand[] {
    if (!outcome) return [];
    return this.queue
      .filter(({ sequence }) => sequence <= outcome.sequence)
      .map((command) => (command.sequence === outcome.sequence ? { ...command, refusal: outcome.refusal } : command));
  }

  /** Stores the server's changes and removes the commands that they cover, in one transaction. */
  private async commit(write: ReplicaWrite, outcome: Outcome | null): Promise<void> {
    const settledCommands = this.listSettledCommands(outcome);
    const refusedCommands = settledCommands.filter((command) => command.refusal !== null);
    const acceptedCommands = settledCommands.filter((command) => command.refusal === null);
    // After the phone is restored from a backup, the server has seen higher sequence numbers than the stored one.
    const state = { ...write.state, nextSequence: Math.max(write.state.nextSequence, (outcome?.sequence ?? 0) + 1) };
    await this.save({ ...write, state, savedCommands: refusedCommands, deletedCommands: acceptedCommands });

    const settledSequences = new Set(settledCommands.map((command) => command.sequence));
    const commands = [...this.commands.filter(({ sequence }) => !settledSequences.has(sequence)), ...refusedCommands];
    commands.sort((first, second) => first.sequence - second.sequence);
    if (write.isSnapshot) await this.publishSnapshot(state, commands, write.changes ?? []);
    else await this.publishChanges(state, commands, write.changes ?? []);
    for (const command of settledCommands) this.onSettled(command);
  }

  private async save(write: ReplicaWrite): Promise<void> {
    await this.storage.write(write).catch(() => {
      throw new Refusal('storageFailed');
    });
  }

  /** The queue is replayed on the side, so that screens go from the old state to the new one in a single step. */
  private async publishChanges(
    state: ReplicaState,
    commands: readonly StoredCommand[],
    changes: readonly Change[],
  ): Promise<void> {
    const queue = commands.filter(isQueued);
    const updatedView = new OverlayView(this.view.confirmed, new ChangeSet(queue.length > 0 ? changes : []));
    const predictions = await replayQueue(updatedView, state.cursor, queue);
    this.publish(state, commands, () => this.view.applyDelta(changes, predictions));
  }

  private async publishSnapshot(
    state: ReplicaState,
    commands: readonly StoredCommand[],
    changes: readonly Change[],
  ): Promise<void> {
    const records = new RecordSet();
    records.apply(changes);
    const predictions = await replayQueue(records, state.cursor, commands.filter(isQueued));
    this.publish(state, commands, () => this.view.replace(records, predictions));
  }

  private publish(state: ReplicaState, commands: readonly StoredCommand[], updateView: () => void): void {
    runInAction(() => {
      this.state = state;
      this.commands = commands;
      updateView();
    });
  }
}

function isQueued(command: StoredCommand): boolean {
  return command.refusal === null;
}
