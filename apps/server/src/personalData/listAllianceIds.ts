import type { Database } from '../database/database.ts';

/** Returns the alliances that hold records of `userId`. The fixed order keeps two deletions from deadlocking. */
export async function listAllianceIds(database: Database, userId: string): Promise<string[]> {
  const links = await database
    .selectFrom('accountLinks')
    .select('allianceId')
    .where('userId', '=', userId)
    .union(database.selectFrom('formerLinks').select('allianceId').where('userId', '=', userId))
    .orderBy('allianceId')
    .execute();
  return links.map(({ allianceId }) => allianceId);
}
