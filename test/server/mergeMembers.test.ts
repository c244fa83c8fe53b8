import { randomUUID } from 'node:crypto';
import { COLLISION_RULES } from '@alliance/core/members/merge/collisionRules';
import { mergeMembers } from '@alliance/core/members/merge/mergeCommands';
import { MEMBER_INDEXED_TABLES } from '@alliance/core/members/merge/moveRecords';
import { MergePreviewSchema } from '@alliance/core/members/merge/schemas';
import { memberMerges, members } from '@alliance/core/members/tables';
import { findTable, TABLES } from '@alliance/core/registry/tables';
import { scores } from '@alliance/core/scores/tables';
import { rosterSlots, stormMatches } from '@alliance/core/storms/tables';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { seedDemo } from '../../dev/demo/seedDemo.ts';
import { Demo } from '../browser/Demo.ts';
import { listReferenceColumns } from '../support/listReferenceColumns.ts';
import { startFileServer } from '../support/startFileServer.ts';

const server = await startFileServer();

describe('coverage of member references', () => {
  test('every table that refers to a member is a record table, which a merge rewrites', async () => {
    const columns = await listReferenceColumns(server, 'member');

    expect(columns).toContainEqual({ tableName: 'trainDays', field: 'conductorId' });
    expect(columns.filter(({ tableName }) => !findTable(tableName))).toEqual([]);
  });

  test('every table whose records can collide has a collision rule', async () => {
    const uncoveredColumns = (await listReferenceColumns(server, 'member')).filter(({ tableName, field }) => {
      const keyFields = findTable(tableName)?.keyFields ?? [];
      const canCollide = keyFields.includes(field) && !keyFields.includes('id');
      return canCollide && !COLLISION_RULES.some(({ table }) => table.name === tableName);
    });

    expect(uncoveredColumns).toEqual([]);
  });

  test('a table that a merge reads by index has no other member reference', async () => {
    const otherColumns = (await listReferenceColumns(server, 'member')).filter(
      ({ tableName, field }) => field !== 'memberId' && MEMBER_INDEXED_TABLES.some(({ name }) => name === tableName),
    );

    expect(otherColumns).toEqual([]);
  });
});

/** Returns a member without an account who has the same teams as `memberId` in every open match, or no team. */
async function findMergeableMemberId({ records }: Demo, memberId: string): Promise<string> {
  const openMatchIds = new Set(
    (await records.list(stormMatches)).filter(({ isClosed }) => !isClosed).map(({ id }) => id),
  );
  const openSlots = (await records.list(rosterSlots)).filter(({ matchId }) => openMatchIds.has(matchId));
  const ownMatchIds = new Set(openSlots.filter((slot) => slot.memberId === memberId).map(({ matchId }) => matchId));
  const member = (await records.listBy(members, 'status', 'active')).find(
    ({ id, hasAccount }) =>
      id !== memberId &&
      !hasAccount &&
      openSlots.every((slot) => slot.memberId !== id || ownMatchIds.has(slot.matchId)),
  );
  if (!member) throw new Error(`The demo has no member that can be merged with ${memberId}`);
  return member.id;
}

test('merging two demo members leaves no reference, and keeps or logs every score as previewed', async () => {
  await seedDemo(server.context);
  const demo = await Demo.open(server);
  const { leader, records } = demo;
  const { id: primaryId } = await demo.getMember('Rowan');
  const secondaryId = await findMergeableMemberId(demo, primaryId);
  const originalScores = (await records.list(scores)).filter(({ memberId }) =>
    [primaryId, secondaryId].includes(memberId),
  );
  const reply = await leader.request('POST', `/alliances/${leader.allianceId}/merge-preview`, {
    primaryId,
    secondaryId,
  });
  const preview = v.parse(MergePreviewSchema, reply.body);

  await leader.execute(mergeMembers, { mergeId: randomUUID(), primaryId, secondaryId });

  for (const table of TABLES) expect(JSON.stringify(await records.list(table)), table.name).not.toContain(secondaryId);
  const conflicts = (await records.list(memberMerges)).flatMap((merge) => merge.conflicts);
  expect(conflicts).toEqual(preview.conflicts);
  const keptValues = (await records.listBy(scores, 'memberId', primaryId)).map(({ value }) => value);
  const loggedValues = conflicts.map(({ discardedValue }) => discardedValue);
  expect([...keptValues, ...loggedValues]).toEqual(expect.arrayContaining(originalScores.map(({ value }) => value)));
});
