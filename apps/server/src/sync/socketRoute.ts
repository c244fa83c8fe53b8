import { parseInput, Refusal } from '@alliance/core/records/refusal';
import { HEARTBEAT_INTERVAL_MILLISECONDS, SocketHelloSchema } from '@alliance/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import { AllianceParamsSchema, getActor } from '../auth/actors.ts';
import { authenticateToken } from '../auth/sessions.ts';
import type { ServerContext } from '../serverContext.ts';
import { AllianceBroadcaster, POLICY_VIOLATION_CLOSE_CODE, sendMessage } from './AllianceBroadcaster.ts';
import { ChangeListener } from './changeChannel.ts';

const HELLO_TIMEOUT_MILLISECONDS = 10_000;

const HelloMessageSchema = v.pipe(v.instance(Buffer), v.transform(String), v.parseJson(), SocketHelloSchema);

/** The token arrives in the first message instead of the URL, which proxies write to their logs. */
export async function registerSocketRoute(
  app: FastifyInstance,
  context: ServerContext,
  databaseUrl: string,
): Promise<void> {
  const { database, logger } = context;
  const broadcastersByAllianceId = new Map<string, AllianceBroadcaster>();
  const listener = new ChangeListener(databaseUrl, logger, {
    onChange: (allianceId) => void broadcastersByAllianceId.get(allianceId)?.handleChange(),
    onReconnect: () => broadcastersByAllianceId.forEach((broadcaster) => void broadcaster.handleChange()),
  });
  await listener.start();
  app.addHook('onClose', () => listener.stop());

  async function subscribe(socket: WebSocket, params: unknown, message: unknown): Promise<void> {
    const { allianceId } = parseInput(AllianceParamsSchema, params);
    const { token, clientId } = parseInput(HelloMessageSchema, message);
    const { userId, tokenHash } = await authenticateToken(context, token);
    await getActor(database, { allianceId, userId });
    const { version } = await database
      .selectFrom('alliances')
      .select('version')
      .where('id', '=', allianceId)
      .executeTakeFirstOrThrow();
    if (socket.readyState !== socket.OPEN) return;

    const broadcaster =
      broadcastersByAllianceId.get(allianceId) ?? new AllianceBroadcaster(context, allianceId, version);
    const subscriber = { socket, tokenHash, clientId };
    broadcastersByAllianceId.set(allianceId, broadcaster);
    broadcaster.subscribers.add(subscriber);
    socket.once('close', () => {
      broadcaster.subscribers.delete(subscriber);
      if (broadcaster.subscribers.size === 0) broadcastersByAllianceId.delete(allianceId);
    });
    startHeartbeat(socket);
    // A pull after subscribing covers every change that the broadcaster does not send.
    sendMessage(socket, { type: 'pull' });
  }

  app.get('/alliances/:allianceId/socket', { websocket: true }, (socket, request) => {
    const helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MILLISECONDS);
    socket.once('close', () => clearTimeout(helloTimer));
    socket.once('message', (message) => {
      clearTimeout(helloTimer);
      subscribe(socket, request.params, message).catch((error: unknown) => {
        if (!(error instanceof Refusal)) logger.error(error, 'Socket subscription failed');
        socket.close(POLICY_VIOLATION_CLOSE_CODE);
      });
    });
  });
}

/** Pings reveal a dead phone to the server. A phone cannot observe pings, so it also gets a message. */
function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (!hasAnswered) {
      socket.terminate();
      return;
    }
    hasAnswered = false;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MILLISECONDS);
  socket.once('close', () => clearInterval(timer));
}
