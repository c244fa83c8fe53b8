import type { Account } from '@alliance/core/accounts/schemas';
import type { Database } from '../database/database.ts';

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const link = await database
    .selectFrom('accountLinks as link')
    .innerJoin('allianceProfiles as profile', 'profile.allianceId', 'link.allianceId')
    .leftJoin('members', (join) =>
      join.onRef('members.allianceId', '=', 'link.allianceId').onRef('members.id', '=', 'link.memberId'),
    )
    .leftJoin('joinRequests', (join) =>
      join.onRef('joinRequests.allianceId', '=', 'link.allianceId').onRef('joinRequests.id', '=', 'link.joinRequestId'),
    )
    .select(['link.allianceId', 'link.memberId', 'profile.name as allianceName'])
    .select((row) => row.fn.coalesce('members.name', 'joinRequests.name').$notNull().as('memberName'))
    .where('link.userId', '=', userId)
    .executeTakeFirst();
  if (!link) return { ...user, membership: null };
  const { memberId, ...membership } = link;
  return { ...user, membership: { ...membership, status: memberId === null ? 'pending' : 'active' } };
}
