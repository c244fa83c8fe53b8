import { Refusal } from '@alliance/core/records/refusal';
import {
  getDefaultHistoryStart,
  UpdateSchema,
  type Delta,
  type SocketMessage,
  type Update,
} from '@alliance/core/sync/protocol';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { ApiClient } from './ApiClient.ts';
import { LiveSocket } from './LiveSocket.ts';
import { isRefusal } from './refusals.ts';
import type { Replica } from './Replica.ts';
import type { StoredCommand } from './ReplicaStorage.ts';
import { getRetryDelay } from './retryDelay.ts';
import type { ServerClock } from './ServerClock.ts';
import type { SyncServices } from './syncServices.ts';

/** Years of history take the server several seconds to read. */
const HISTORY_TIMEOUT_MILLISECONDS = 90_000;

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

export interface SyncEngineOptions {
  readonly services: SyncServices;
  readonly api: ApiClient;
  readonly clock: ServerClock;
  readonly replica: Replica;
  readonly allianceId: string;
  readonly onMembershipEnded: () => void;
}

/** Sends the queue and applies the server's updates. One loop does both, so two updates never race. */
export class SyncEngine {
  status: ConnectionStatus = 'connecting';
  private readonly options: SyncEngineOptions;
  private readonly socket: LiveSocket;
  private readonly receivedDeltas: Delta[] = [];
  private idleListeners: (() => void)[] = [];
  private requestedHistoryStart?: CalendarDate;
  private isPullNeeded = true;
  private isStopped = false;
  private endWait = (): void => {};

  constructor(options: SyncEngineOptions) {
    const { services, api, replica, allianceId } = options;
    this.options = options;
    this.socket = new LiveSocket({
      createSocket: () =>
        services.createSocket(`${services.apiUrl.replace(/^http/, 'ws')}/alliances/${allianceId}/socket`),
      getHello: () => ({ token: api.token, clientId: replica.state.clientId }),
      onMessage: (message) => this.handleMessage(message),
      onDisconnect: () => void this.pull(),
    });
    makeObservable(this, { status: observableRef });
  }

  start(): void {
    this.socket.connect();
    void this.runLoop();
  }

  stop(): void {
    this.isStopped = true;
    this.socket.close();
    this.endWait();
  }

  /** Makes the loop look for work now, also during a retry delay. */
  wake(): void {
    this.endWait();
  }

  /** Resolves when the phone has caught up, or has failed to. */
  pull(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isPullNeeded = true;
    this.wake();
    return new Promise((resolve) => this.idleListeners.push(resolve));
  }

  reconnect(): Promise<void> {
    if (!this.isStopped) this.socket.connect();
    return this.pull();
  }

  /** Extends the history window back to `date` until the app restarts. */
  requestHistory(date: CalendarDate): void {
    if (date >= this.getRequiredHistoryStart()) return;
    this.requestedHistoryStart = date;
    this.wake();
  }

  private handleMessage(message: SocketMessage): void {
    if (message.type === 'heartbeat') return;
    if (message.type === 'pull') this.isPullNeeded = true;
    else this.receivedDeltas.push(message);
    this.wake();
  }

  private async runLoop(): Promise<void> {
    let failureCount = 0;
    while (!this.isStopped) {
      try {
        const step = this.getNextStep();
        await (step ? step() : this.waitForWork());
        failureCount = 0;
      } catch (error) {
        if (this.isStopped) break;
        if (isRefusal(error, 'notMember')) {
          this.stop();
          this.options.onMembershipEnded();
          break;
        }
        this.isPullNeeded = true;
        this.setStatus('offline');
        await this.waitForWork(getRetryDelay(failureCount));
        failureCount += 1;
      }
    }
    this.notifyIdleListeners();
  }

  private getNextStep(): (() => Promise<void>) | undefined {
    const { replica } = this.options;
    if (!replica.isHistoryLoaded) return () => replica.loadStoredHistory();
    const delta = this.receivedDeltas.shift();
    if (delta) return () => this.applyUpdate(delta);
    const [command] = replica.queue;
    if (command) return () => this.sendCommand(command);
    const isHistoryMissing = this.getRequiredHistoryStart() < replica.state.historyStart;
    if (this.isPullNeeded || isHistoryMissing) return () => this.pullChanges(isHistoryMissing);
    return undefined;
  }

  private async sendCommand({ name, sequence, input }: StoredCommand): Promise<void> {
    const { api, replica, allianceId } = this.options;
    const { clientId, cursor } = replica.state;
    const body = { clientId, sequence, input, cursor, historyStart: this.getRequiredHistoryStart() };
    this.isPullNeeded = false;
    try {
      await this.applyReply(
        await api.request({
          method: 'POST',
          path: `/alliances/${allianceId}/commands/${name}`,
          body,
          reply: UpdateSchema,
        }),
      );
    } catch (error) {
      // The server rejects these before executing, and would do so on every retry.
      const isPermanent =
        error instanceof Refusal && (error.code === 'requestTooLarge' || error.code === 'invalidInput');
      if (!isPermanent) throw error;
      this.isPullNeeded = true;
      await replica.applyOutcome({ sequence, refusal: error.toData() });
    }
  }

  private async pullChanges(needsSnapshot: boolean): Promise<void> {
    const { api, replica, allianceId } = this.options;
    const { clientId, cursor } = replica.state;
    let query = `clientId=${clientId}&historyStart=${this.getRequiredHistoryStart()}`;
    if (cursor && !needsSnapshot)
      query += `&epoch=${cursor.epoch}&since=${cursor.version}&memberId=${cursor.memberId}&rank=${cursor.rank}`;
    this.isPullNeeded = false;
    await this.applyReply(
      await api.request({
        method: 'GET',
        path: `/alliances/${allianceId}/changes?${query}`,
        reply: UpdateSchema,
        timeoutMilliseconds: needsSnapshot ? HISTORY_TIMEOUT_MILLISECONDS : undefined,
      }),
    );
  }

  /** Only replies set the clock, because a socket message may have waited in `receivedDeltas`. */
  private async applyReply(update: Update): Promise<void> {
    this.options.clock.synchronize(update.serverTime);
    await this.applyUpdate(update);
    this.setStatus('online');
  }

  private async applyUpdate(update: Update): Promise<void> {
    if (!(await this.options.replica.applyUpdate(update))) this.isPullNeeded = true;
  }

  private getRequiredHistoryStart(): CalendarDate {
    return this.requestedHistoryStart ?? getDefaultHistoryStart(this.options.clock.getCurrentTime());
  }

  private waitForWork(timeoutMilliseconds?: number): Promise<void> {
    this.notifyIdleListeners();
    return new Promise((resolve) => {
      const timer = timeoutMilliseconds === undefined ? undefined : setTimeout(resolve, timeoutMilliseconds);
      this.endWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private notifyIdleListeners(): void {
    for (const listener of this.idleListeners) listener();
    this.idleListeners = [];
  }

  private setStatus(status: ConnectionStatus): void {
    runInAction(() => (this.status = status));
  }
}
