import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import type { AllianceStore } from '@alliance/mobile/sync/AllianceStore';
import { migrateLocalDatabase } from '@alliance/mobile/sync/localSchema';
import { createSettingStatement } from '@alliance/mobile/sync/localSettings';
import type { Notice } from '@alliance/mobile/sync/notices';
import { SessionStore } from '@alliance/mobile/sync/SessionStore';
import type { SyncServices } from '@alliance/mobile/sync/syncServices';
import { createNodeSqlDatabase } from './nodeSqlDatabase.ts';
import type { TestServer } from './TestServer.ts';
import type { TestUser } from './TestUser.ts';

/** The app's sync layer without screens: real SQLite, HTTP and WebSocket, with switches for faults. */
export class HeadlessPhone {
  readonly notices: Notice[] = [];
  readonly sqlite = new DatabaseSync(':memory:');
  readonly services: SyncServices;
  session: SessionStore;
  /** How many of the next commands reach the server but lose their reply. */
  lostReplyCount = 0;
  isStorageFailing = false;
  private isOffline = false;
  private token: string | null = null;
  private readonly sockets = new Set<WebSocket>();
  private readonly connectivityListeners = new Set<() => void>();

  constructor(server: TestServer) {
    const database = createNodeSqlDatabase(this.sqlite);
    this.services = {
      apiUrl: server.url,
      deviceClock: server.clock,
      createId: randomUUID,
      fetch: (url, init) => this.fetch(url, init),
      createSocket: (url) => this.createSocket(url),
      database: {
        query: (statement) => database.query(statement),
        runTransaction: (statements) =>
          this.isStorageFailing ? Promise.reject(new Error('The disk is full')) : database.runTransaction(statements),
      },
      keychain: {
        getToken: async () => this.token,
        setToken: async (token) => void (this.token = token),
        deleteToken: async () => void (this.token = null),
      },
      subscribeToConnectivity: (listener) => {
        this.connectivityListeners.add(listener);
        return () => this.connectivityListeners.delete(listener);
      },
    };
    this.session = this.createSession();
  }

  /** Returns a phone on which `user` is signed in and synchronized. */
  static async start(server: TestServer, user: TestUser): Promise<HeadlessPhone> {
    const phone = new HeadlessPhone(server);
    await phone.storeSession(user);
    await phone.session.start();
    if (phone.session.state.status === 'active') await phone.alliance.refresh();
    return phone;
  }

  get alliance(): AllianceStore {
    const { state } = this.session;
    if (state.status !== 'active') throw new Error(`Session status is ${state.status}; expected active`);
    return state.alliance;
  }

  /** Leaves the storage as it is after `user` has signed in. */
  async storeSession(user: TestUser): Promise<void> {
    await migrateLocalDatabase(this.services.database);
    await this.services.database.runTransaction([createSettingStatement('account', await user.getAccount())]);
    this.token = user.token;
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) for (const socket of this.sockets) socket.close();
    for (const listener of this.connectivityListeners) listener();
  }

  /** Ends the app and starts it again from its storage. */
  async restart(): Promise<void> {
    await this.session.stop();
    this.session = this.createSession();
    await this.session.start();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.session.stop();
  }

  private createSession(): SessionStore {
    return new SessionStore(this.services, (notice) => void this.notices.push(notice));
  }

  private async fetch(url: string, init: RequestInit): Promise<Response> {
    if (this.isOffline) throw new Error('The phone is offline');
    const response = await fetch(url, init);
    if (this.lostReplyCount === 0 || !url.includes('/commands/')) return response;
    this.lostReplyCount -= 1;
    await response.body?.cancel();
    throw new Error('The reply was lost');
  }

  private createSocket(url: string): WebSocket {
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.addEventListener('close', () => this.sockets.delete(socket));
    if (this.isOffline) queueMicrotask(() => socket.close());
    return socket;
  }
}
