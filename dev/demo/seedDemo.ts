import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { putJoinRequest } from '@alliance/core/alliance/allianceWrites';
import { accountLinks, allianceProfiles } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { addWeeks } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameTimestamp, getGameWeek } from '@alliance/core/time/gameTime';
import { addMinutes, MINUTES_PER_DAY } from '@alliance/core/time/timestamp';
import { createAlliance } from '@alliance/server/accounts/allianceLifecycle';
import { hashSecret } from '@alliance/server/auth/secretHash';
import type { ServerContext } from '@alliance/server/serverContext';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import range from 'lodash/range.js';
import { getMemberByName } from './demoContext.ts';
import { FEATURE_SEEDS } from './featureSeeds.ts';
import { DEMO_LOGINS, DEMO_PASSWORD, type DemoLogin } from './logins.ts';
import { Random } from './Random.ts';

const DEMO_WEEK_COUNT = 12;

/** Creates the demo accounts and alliances, unless they exist. History ends at the server's current time. */
export async function seedDemo(server: ServerContext, historyWeekCount = DEMO_WEEK_COUNT): Promise<void> {
  const existingUser = await server.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_LOGINS.leader.email)
    .executeTakeFirst();
  if (existingUser) return;
  await createAlliance(server, await createUser(server, 'freeLeader'), {
    name: 'Iron Hive',
    tag: 'HIVE',
    server: 1302,
    timeZone: 'America/New_York',
    memberName: DEMO_LOGINS.freeLeader.memberName,
  });
  const allianceId = await createAlliance(server, await createUser(server, 'leader'), {
    name: 'Night Wolves',
    tag: 'WOLF',
    server: 1284,
    timeZone: 'Europe/Berlin',
    memberName: DEMO_LOGINS.leader.memberName,
  });
  await seedRecords(server, allianceId, historyWeekCount);
  await seedAccounts(server, allianceId);
}

async function createUser({ database, clock }: ServerContext, login: DemoLogin): Promise<string> {
  const id = randomUUID();
  const passwordHash = await hashSecret(DEMO_PASSWORD);
  await database
    .insertInto('users')
    .values({ id, email: DEMO_LOGINS[login].email, passwordHash, createdAt: clock.getCurrentTime() })
    .execute();
  return id;
}

function seedRecords(server: ServerContext, allianceId: string, historyWeekCount: number): Promise<void> {
  return writeAlliance(server, allianceId, async ({ records, currentTime }) => {
    const currentWeek = getGameWeek(currentTime, DEFAULT_RESET_TIME);
    const pastWeeks = range(-historyWeekCount, 0).map((offset) => addWeeks(currentWeek, offset));
    records.put(allianceProfiles, {
      ...(await records.getOrThrow(allianceProfiles, {})),
      createdAt: getGameTimestamp(addWeeks(currentWeek, -historyWeekCount), '00:00', DEFAULT_RESET_TIME),
      proActive: true,
      proUntil: addMinutes(currentTime, 365 * MINUTES_PER_DAY),
    });
    for (const seed of FEATURE_SEEDS) {
      await seed({
        records,
        currentTime,
        currentWeek,
        pastWeeks,
        random: new Random(crc32(seed.name)),
        emit: () => {},
      });
    }
  });
}

async function seedAccounts(server: ServerContext, allianceId: string): Promise<void> {
  for (const login of ['officer', 'member'] as const) {
    const userId = await createUser(server, login);
    await writeAlliance(server, allianceId, async ({ records }) => {
      const member = getMemberByName(await records.list(members), DEMO_LOGINS[login].memberName);
      records.put(members, { ...member, hasAccount: true });
      records.put(accountLinks, { userId, memberId: member.id, joinRequestId: null });
    });
  }
  const userId = await createUser(server, 'pending');
  await writeAlliance(server, allianceId, (context) =>
    putJoinRequest(
      { ...context, emit: () => {} },
      { userId, joinRequestId: randomUUID(), memberName: DEMO_LOGINS.pending.memberName },
    ),
  );
}
