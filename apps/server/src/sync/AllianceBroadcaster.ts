import type { SocketMessage } from '@alliance/core/sync/protocol';
import type { WebSocket } from 'ws';
import { selectActors } from '../auth/actors.ts';
import type { ServerContext } from '../serverContext.ts';
import { encodeVisibleChanges, mergeLogEntries, selectLogEntries } from './changeLog.ts';

export const POLICY_VIOLATION_CLOSE_CODE = 1008;
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Subscriber {
  readonly socket: WebSocket;
  readonly tokenHash: string;
  readonly clientId: string;
}

/** Sends `message`, or drops a socket that does not read. The phone catches up when it reconnects. */
export function sendMessage(socket: WebSocket, message: SocketMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Reads each log entry of one alliance once and sends every socket of this process what its member may see. */
export class AllianceBroadcaster {
  readonly subscribers = new Set<Subscriber>();
  private readonly server: ServerContext;
  private readonly allianceId: string;
  private version: number;
  private isBroadcasting = false;
  private hasUnreadChanges = false;

  constructor(server: ServerContext, allianceId: string, version: number) {
    this.server = server;
    this.allianceId = allianceId;
    this.version = version;
  }

  /** Changes that arrive during a broadcast go out together in the next one. */
  async handleChange(): Promise<void> {
    this.hasUnreadChanges = true;
    if (this.isBroadcasting) return;
    this.isBroadcasting = true;
    try {
      while (this.hasUnreadChanges) {
        this.hasUnreadChanges = false;
        await this.broadcast();
      }
    } catch (error) {
      this.server.logger.error(error, `Broadcast for alliance ${this.allianceId} failed`);
      for (const { socket } of this.subscribers) socket.terminate();
    } finally {
      this.isBroadcasting = false;
    }
  }

  private async broadcast(): Promise<void> {
    const { database, clock } = this.server;
    const fromVersion = this.version;
    const head = await database
      .selectFrom('alliances')
      .select(['epoch', 'version', selectLogEntries(fromVersion).as('entries')])
      .where('id', '=', this.allianceId)
      .executeTakeFirst();
    this.version = head?.version ?? fromVersion;

    // Sessions and ranks are read after the log, so they are never older than the changes that they filter.
    const subscribers = [...this.subscribers];
    const serverTime = clock.getCurrentTime();
    const actors = await selectActors(database, this.allianceId)
      .innerJoin('sessions', 'sessions.userId', 'accountLinks.userId')
      .select('sessions.tokenHash')
      .where('sessions.expiresAt', '>', serverTime)
      .execute();
    const actorsByTokenHash = new Map(actors.map(({ tokenHash, ...actor }) => [tokenHash, actor]));
    const changes = mergeLogEntries(head?.entries ?? []);

    for (const { socket, tokenHash, clientId } of subscribers) {
      const actor = actorsByTokenHash.get(tokenHash);
      if (!head || !actor) {
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      } else if (!head.entries) {
        sendMessage(socket, { type: 'pull' });
      } else {
        const sequence = head.entries.findLast((entry) => entry.clientId === clientId)?.sequence;
        sendMessage(socket, {
          type: 'delta',
          fromVersion,
          cursor: { epoch: head.epoch, version: head.version, ...actor },
          changes: encodeVisibleChanges(actor, changes),
          lastOutcome: sequence ? { sequence, refusal: null } : null,
          serverTime,
        });
      }
    }
  }
}
