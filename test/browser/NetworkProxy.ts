import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getLoopbackUrl } from '../support/loopback.ts';

/** A TCP relay between one phone and the test server, which a test can cut. */
export class NetworkProxy {
  private readonly server = createServer((socket) => this.relay(socket));
  private readonly sockets = new Set<Socket>();
  private readonly targetPort: number;
  private isOffline = false;

  constructor(targetUrl: string) {
    this.targetPort = Number(new URL(targetUrl).port);
  }

  /** Returns the address that the phone uses instead of the server's. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return getLoopbackUrl(this.server);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) for (const socket of this.sockets) socket.destroy();
  }

  close(): void {
    this.setOffline(true);
    this.server.close();
  }

  private relay(phoneSocket: Socket): void {
    if (this.isOffline) {
      phoneSocket.destroy();
      return;
    }
    const serverSocket = connect(this.targetPort, '127.0.0.1');
    this.forward(phoneSocket, serverSocket);
    this.forward(serverSocket, phoneSocket);
  }

  private forward(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroySoon();
    });
  }
}
