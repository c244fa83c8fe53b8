import type { DatabaseSync } from 'node:sqlite';

declare global {
  /** Set by `environment.cjs`. */
  const nodeRuntime: {
    fetch: typeof fetch;
    WebSocket: typeof WebSocket;
    DatabaseSync: typeof DatabaseSync;
    demoServer: { url: string; currentTime: string; routeParameters: Record<string, string[]> };
  };
}
