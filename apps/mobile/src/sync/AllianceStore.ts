import { allianceProfiles, type AllianceProfile } from '@alliance/core/alliance/tables';
import { listActiveMembers } from '@alliance/core/members/memberQueries';
import { isLeader, isOfficer, type Actor } from '@alliance/core/members/ranks';
import { members, type Member } from '@alliance/core/members/tables';
import type { Command } from '@alliance/core/records/command';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import { findCommand } from '@alliance/core/registry/commands';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { computed, computedStruct, makeObservable } from 'mobx';
import type { ApiClient } from './ApiClient.ts';
import { DraftStore } from './DraftStore.ts';
import type { ShowNotice } from './notices.ts';
import type { ObservableView } from './ObservableView.ts';
import { toRefusal } from './refusals.ts';
import { Replica } from './Replica.ts';
import { ReplicaStorage, type StoredCommand } from './ReplicaStorage.ts';
import type { ServerClock } from './ServerClock.ts';
import { SyncEngine, type SyncEngineOptions } from './SyncEngine.ts';

interface AllianceStoreOptions extends Omit<SyncEngineOptions, 'replica'> {
  readonly showNotice: ShowNotice;
}

/** What screens use to read the alliance and to change it. Every getter is observable. */
export class AllianceStore {
  readonly id: string;
  readonly view: ObservableView;
  readonly clock: ServerClock;
  readonly api: ApiClient;
  readonly drafts: DraftStore;
  readonly createId: () => string;
  private readonly replica: Replica;
  private readonly engine: SyncEngine;
  private readonly showNotice: ShowNotice;
  /** Callers of `online` commands that wait for the outcome. */
  private readonly waitersBySequence = new Map<number, (isAccepted: boolean) => void>();

  private constructor(options: AllianceStoreOptions, replica: Replica) {
    this.id = options.allianceId;
    this.view = replica.view;
    this.clock = options.clock;
    this.api = options.api;
    this.createId = options.services.createId;
    this.showNotice = options.showNotice;
    this.drafts = new DraftStore(options.services.database, (refusal) => this.showNotice({ type: 'refused', refusal }));
    this.replica = replica;
    this.engine = new SyncEngine({ ...options, replica });
    replica.onSettled = (command) => this.handleSettled(command);
    makeObservable(this, {
      isReady: computed,
      actor: computedStruct,
      profile: computed,
      ownMember: computed,
      activeMembers: computed,
      isOffline: computed,
      pendingCount: computed,
      refusedCommands: computedStruct,
      historyStart: computed,
    });
  }

  static async open(options: AllianceStoreOptions): Promise<AllianceStore> {
    const { database, createId } = options.services;
    const store = new AllianceStore(options, await Replica.open(new ReplicaStorage(database), options.clock, createId));
    await store.drafts.load();
    store.engine.start();
    return store;
  }

  /** False until the first snapshot. `actor`, `profile` and `ownMember` need it to be true. */
  get isReady(): boolean {
    return this.replica.state.cursor !== null;
  }

  get actor(): Actor {
    const { memberId, rank } = requireSynced(this.replica.state.cursor, 'cursor');
    return { memberId, rank };
  }

  get profile(): AllianceProfile {
    return requireSynced(this.view.get(allianceProfiles, {}), 'profile');
  }

  get ownMember(): Member {
    return requireSynced(this.view.get(members, { id: this.actor.memberId }), 'ownMember');
  }

  /** In name order. */
  get activeMembers(): Member[] {
    return listActiveMembers(this.view);
  }

  get isOfficer(): boolean {
    return isOfficer(this.actor);
  }

  get isLeader(): boolean {
    return isLeader(this.actor);
  }

  get isOffline(): boolean {
    return this.engine.status === 'offline';
  }

  get pendingCount(): number {
    return this.replica.queue.length;
  }

  get refusedCommands(): StoredCommand[] {
    return this.replica.commands.filter((command) => command.refusal !== null);
  }

  /** The date from which history is complete in `view`, or null while it loads from storage. */
  get historyStart(): CalendarDate | null {
    return this.replica.isHistoryLoaded ? this.replica.state.historyStart : null;
  }

  /**
   * Submits a command and resolves with whether it was taken: queued or, for an `online` command, accepted.
   * It shows every refusal as a notice and never rejects.
   */
  async submit<TInput>(command: Command<TInput>, input: NoInfer<TInput>): Promise<boolean> {
    return this.enqueue(command, input);
  }

  /** Submits a refused command again with the same input. */
  async resubmit(refusedCommand: StoredCommand): Promise<void> {
    const command = findCommand(refusedCommand.name);
    if (command && (await this.enqueue(command, refusedCommand.input))) await this.dismissRefusal(refusedCommand);
  }

  dismissRefusal(refusedCommand: StoredCommand): Promise<void> {
    return this.replica.dismissRefusal(refusedCommand).catch((error: unknown) => this.showError(error));
  }

  requestHistory(date: CalendarDate): void {
    this.engine.requestHistory(date);
  }

  /** Resolves when the phone has sent its queue and caught up, or has failed to. */
  refresh(): Promise<void> {
    return this.engine.pull();
  }

  reconnect(): Promise<void> {
    return this.engine.reconnect();
  }

  async close(): Promise<void> {
    this.engine.stop();
    for (const resolve of this.waitersBySequence.values()) resolve(false);
    await this.replica.close();
  }

  private async enqueue(command: Command, input: unknown): Promise<boolean> {
    try {
      if (command.mode === 'online' && this.isOffline) throw new Refusal('offline');
      if (command.mode !== 'predicted') parseInput(command.input, input);
      const { sequence } = await this.replica.enqueue(command.name, input);
      this.engine.wake();
      if (command.mode !== 'online') return true;
      return await new Promise((resolve) => this.waitersBySequence.set(sequence, resolve));
    } catch (error) {
      this.showError(error, command.name);
      return false;
    }
  }

  private handleSettled(command: StoredCommand): void {
    const { sequence, name, refusal } = command;
    if (refusal) this.showNotice({ type: 'refused', refusal, commandName: name });
    const resolve = this.waitersBySequence.get(sequence);
    if (!resolve) return;
    this.waitersBySequence.delete(sequence);
    // The caller's form still holds the input, so there is nothing to recover later.
    if (refusal) void this.dismissRefusal(command);
    resolve(refusal === null);
  }

  private showError(error: unknown, commandName?: string): void {
    this.showNotice({ type: 'refused', refusal: toRefusal(error), commandName });
  }
}

function requireSynced<TValue>(value: TValue | null | undefined, name: string): TValue {
  if (value === null || value === undefined)
    throw new Error(`AllianceStore.${name} was read before the first snapshot`);
  return value;
}
