import type { Actor } from '@alliance/core/members/ranks';
import { IdSchema } from '@alliance/core/records/id';
import { parseInput, Refusal } from '@alliance/core/records/refusal';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../serverContext.ts';
import { authenticateRequest } from './sessions.ts';

export const AllianceParamsSchema = v.object({ allianceId: IdSchema });

/** A signed-in user and the alliance that their request names. Membership is not checked yet. */
export interface Caller {
  readonly userId: string;
  readonly allianceId: string;
}

/** Authenticates a request to `/alliances/:allianceId/…`. */
export async function getCaller(context: ServerContext, request: FastifyRequest): Promise<Caller> {
  const { userId } = await authenticateRequest(context, request);
  return { userId, allianceId: parseInput(AllianceParamsSchema, request.params).allianceId };
}

/** Starts a query over the accounts that are active members of `allianceId`. Every membership check uses it. */
export function selectActors(database: Database, allianceId: string) {
  return database
    .selectFrom('accountLinks')
    .innerJoin('members', (join) =>
      join
        .onRef('members.allianceId', '=', 'accountLinks.allianceId')
        .onRef('members.id', '=', 'accountLinks.memberId'),
    )
    .where('accountLinks.allianceId', '=', allianceId)
    .where('members.status', '=', 'active')
    .select(['members.id as memberId', 'members.rank']);
}

/** Returns the caller's member and current rank, or throws the `notMember` refusal. */
export function getActor(database: Database, { allianceId, userId }: Caller): Promise<Actor> {
  return selectActors(database, allianceId)
    .where('accountLinks.userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('notMember'));
}
