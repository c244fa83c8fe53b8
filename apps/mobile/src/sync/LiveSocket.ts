import { HEARTBEAT_INTERVAL_MILLISECONDS, SocketMessageSchema, type SocketMessage } from '@alliance/core/sync/protocol';
import * as v from 'valibot';
import { getRetryDelay } from './retryDelay.ts';
import type { Socket } from './syncServices.ts';

const SILENCE_TIMEOUT_MILLISECONDS = 2.5 * HEARTBEAT_INTERVAL_MILLISECONDS;

const MessageTextSchema = v.pipe(v.string(), v.parseJson(), SocketMessageSchema);

interface LiveSocketOptions {
  readonly createSocket: () => Socket;
  readonly getHello: () => { token: string | null; clientId: string };
  readonly onMessage: (message: SocketMessage) => void;
  readonly onDisconnect: () => void;
}

/** A WebSocket that reconnects until `close` is called. */
export class LiveSocket {
  private readonly options: LiveSocketOptions;
  private socket?: Socket;
  /** The silence timeout while connected, and the reconnection delay otherwise. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  /** Replaces the current socket, which may be dead without knowing it after a network change. */
  connect(): void {
    this.close();
    const socket = this.options.createSocket();
    this.socket = socket;
    this.restartSilenceTimeout();
    socket.onopen = () => socket.send(JSON.stringify(this.options.getHello()));
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = () => this.handleDisconnect();
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleMessage(data: unknown): void {
    this.failureCount = 0;
    this.restartSilenceTimeout();
    const message = v.safeParse(MessageTextSchema, data);
    this.options.onMessage(message.success ? message.output : { type: 'pull' });
  }

  private handleDisconnect(): void {
    this.close();
    this.timer = setTimeout(() => this.connect(), getRetryDelay(this.failureCount));
    this.failureCount += 1;
    this.options.onDisconnect();
  }

  private restartSilenceTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleDisconnect(), SILENCE_TIMEOUT_MILLISECONDS);
  }
}
