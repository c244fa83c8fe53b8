import { createHash, randomBytes } from 'node:crypto';
import type { SignedInDevice } from '@alliance/core/accounts/devices';
import { Refusal } from '@alliance/core/records/refusal';
import { addMinutes, MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../serverContext.ts';

/** A session ends after this long without use. */
const SESSION_LIFETIME_MINUTES = 90 * MINUTES_PER_DAY;

export interface ActiveSession {
  readonly userId: string;
  readonly tokenHash: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { database, clock }: ServerContext,
  userId: string,
  deviceName = '',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.getCurrentTime();
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      deviceName,
      createdAt,
      expiresAt: addMinutes(createdAt, SESSION_LIFETIME_MINUTES),
    })
    .execute();
  return token;
}

/** Returns the session of `token` and extends it at most once a day, or throws the `notSignedIn` refusal. */
export async function authenticateToken({ database, clock }: ServerContext, token: string): Promise<ActiveSession> {
  const tokenHash = hashToken(token);
  const currentTime = clock.getCurrentTime();
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expiresAt <= currentTime) throw new Refusal('notSignedIn');

  const expiresAt = addMinutes(currentTime, SESSION_LIFETIME_MINUTES);
  if (addMinutes(session.expiresAt, MINUTES_PER_DAY) < expiresAt) {
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return { userId: session.userId, tokenHash };
}

export async function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<ActiveSession> {
  const [scheme, token] = request.headers.authorization?.split(' ') ?? [];
  if (scheme !== 'Bearer' || !token) throw new Refusal('notSignedIn');
  return authenticateToken(context, token);
}

/** Lists the unexpired sessions of the user of `session`, the most recently used first. */
export async function listSignedInDevices(
  { database, clock }: ServerContext,
  session: ActiveSession,
): Promise<SignedInDevice[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'tokenHash', 'createdAt', 'expiresAt'])
    .where('userId', '=', session.userId)
    .where('expiresAt', '>', clock.getCurrentTime())
    .orderBy('expiresAt', 'desc')
    .execute();
  return sessions.map(({ id, deviceName, tokenHash, createdAt, expiresAt }) => ({
    id,
    name: deviceName,
    signedInAt: createdAt,
    lastUsedAt: addMinutes(expiresAt, -SESSION_LIFETIME_MINUTES),
    isCurrent: tokenHash === session.tokenHash,
  }));
}
