import type { Clock } from '@alliance/core/time/timestamp';

export interface SqlStatement {
  readonly sql: string;
  readonly parameters?: readonly (string | number | null)[];
}

/** An SQLite database. Calls may overlap; the implementation keeps transactions apart. */
export interface SqlDatabase {
  query(statement: SqlStatement): Promise<unknown[]>;
  /** Commits all of `statements` or none. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** The part of `WebSocket` that the sync layer uses. */
export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** The device facilities that the sync layer needs. It imports nothing from React Native, so Node can run it. */
export interface SyncServices {
  readonly apiUrl: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  readonly createSocket: (url: string) => Socket;
  readonly database: SqlDatabase;
  readonly keychain: Keychain;
  readonly deviceClock: Clock;
  /** Labels the session in the list of signed-in devices. */
  readonly deviceName?: string;
  /** Returns a random UUID in lower case. */
  readonly createId: () => string;
  /** Calls `listener` when the network changes or the app returns to the foreground. Returns an unsubscribe function. */
  readonly subscribeToConnectivity: (listener: () => void) => () => void;
}
