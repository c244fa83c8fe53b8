import { SocketMessageSchema, type SocketMessage } from '@alliance/core/sync/protocol';
import * as v from 'valibot';
import type { TestUser } from './TestUser.ts';

/** A raw subscription to an alliance's socket, which keeps every message. */
export class TestSocket {
  readonly messages: SocketMessage[] = [];
  isClosed = false;
  private readonly socket: WebSocket;

  private constructor(socket: WebSocket) {
    this.socket = socket;
  }

  /** Resolves when the server has confirmed the subscription or closed the socket. */
  static open(serverUrl: string, { allianceId, token, clientId }: TestUser): Promise<TestSocket> {
    const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/alliances/${allianceId}/socket`);
    const testSocket = new TestSocket(socket);
    return new Promise((resolve) => {
      socket.onopen = () => socket.send(JSON.stringify({ token, clientId }));
      socket.onmessage = ({ data }) => {
        testSocket.messages.push(v.parse(v.pipe(v.string(), v.parseJson(), SocketMessageSchema), data));
        resolve(testSocket);
      };
      socket.onclose = () => {
        testSocket.isClosed = true;
        resolve(testSocket);
      };
    });
  }

  [Symbol.dispose](): void {
    this.socket.close();
  }
}
