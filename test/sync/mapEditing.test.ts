import { assignPost, setBuildingLabel, setFaction, unassignPost } from '@alliance/core/plans/planCommands';
import { battlePlans, planAssignments } from '@alliance/core/plans/tables';
import { replaceStarter, setRosterRoles } from '@alliance/core/storms/rosterCommands';
import range from 'lodash/range.js';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addMatch, addRosterEntry, createLeader, createMemberUser } from '../support/alliances.ts';
import { HeadlessPhone } from '../support/HeadlessPhone.ts';
import { startFileServer } from '../support/startFileServer.ts';

const server = await startFileServer();
let firstPhone: HeadlessPhone;
let secondPhone: HeadlessPhone;
let matchId: string;
let starterIds: string[];
let tove: { matchId: string; memberId: string };

beforeEach(async () => {
  const leader = await createLeader(server);
  matchId = await addMatch(leader, { type: 'canyon' });
  tove = { matchId, memberId: await addRosterEntry(leader, 'Tove') };
  starterIds = [];
  for (const index of range(5)) starterIds.push(await addRosterEntry(leader, `Player${index}`));
  const moves = [tove.memberId, ...starterIds].map((memberId) => ({ memberId, role: 'starter' as const }));
  await leader.execute(setRosterRoles, { matchId, moves });
  await leader.execute(assignPost, { ...tove, stageIndex: 0, postId: 'data1' });
  secondPhone = await HeadlessPhone.start(server, await createMemberUser(server, leader, 'Orla', 'R4'));
  firstPhone = await HeadlessPhone.start(server, leader);
  // Offline, each officer edits without having seen the other's change.
  firstPhone.setOffline(true);
  secondPhone.setOffline(true);
});
afterEach(() => Promise.all([firstPhone.session.stop(), secondPhone.session.stop()]));

/** The first phone's commands reach the server before the second's. */
async function reconnectPhones(): Promise<void> {
  for (const phone of [firstPhone, secondPhone]) {
    phone.setOffline(false);
    await expect.poll(() => phone.alliance.pendingCount).toBe(0);
  }
  await firstPhone.alliance.refresh();
}

function expectPostsOnBothPhones(memberId: string, postIds: (string | null)[] | undefined): void {
  for (const { alliance } of [firstPhone, secondPhone]) {
    expect(alliance.view.get(planAssignments, { matchId, memberId })?.postIds).toEqual(postIds);
  }
}

test('keeps the players that two officers add to one building', async () => {
  const [memberId = ''] = starterIds;
  await firstPhone.alliance.submit(assignPost, { ...tove, stageIndex: 0, postId: 'tower' });
  await secondPhone.alliance.submit(assignPost, { matchId, memberId, stageIndex: 0, postId: 'tower' });

  await reconnectPhones();

  expectPostsOnBothPhones(tove.memberId, ['tower', 'tower', 'tower']);
  expectPostsOnBothPhones(memberId, ['tower', 'tower', 'tower']);
});

test('keeps two officers’ changes to different stages of one player', async () => {
  await firstPhone.alliance.submit(assignPost, { ...tove, stageIndex: 2, postId: 'lab' });
  await secondPhone.alliance.submit(assignPost, { ...tove, stageIndex: 0, postId: 'tower' });

  await reconnectPhones();

  expectPostsOnBothPhones(tove.memberId, ['tower', 'tower', 'lab']);
});

test('keeps two officers’ changes to the labels and the faction', async () => {
  await firstPhone.alliance.submit(setBuildingLabel, { matchId, buildingId: 'tower', label: 'North' });
  await secondPhone.alliance.submit(setBuildingLabel, { matchId, buildingId: 'lab', label: 'Middle' });
  await secondPhone.alliance.submit(setFaction, { matchId, faction: 'dawnbreakers' });

  await reconnectPhones();

  expect(firstPhone.alliance.view.get(battlePlans, { matchId })).toMatchObject({
    faction: 'dawnbreakers',
    labels: { tower: 'North', lab: 'Middle' },
  });
});

test('a removal from a building does not undo the other officer’s move', async () => {
  await firstPhone.alliance.submit(assignPost, { ...tove, stageIndex: 0, postId: 'tower' });
  await secondPhone.alliance.submit(unassignPost, { ...tove, stageIndex: 0, postId: 'data1' });

  await reconnectPhones();

  expectPostsOnBothPhones(tove.memberId, ['tower', 'tower', 'tower']);
});

test('reverts and reports an assignment to a building that the other officer has filled', async () => {
  for (const memberId of starterIds) {
    await firstPhone.alliance.submit(assignPost, { matchId, memberId, stageIndex: 0, postId: 'tower' });
  }
  await secondPhone.alliance.submit(assignPost, { ...tove, stageIndex: 0, postId: 'tower' });

  await reconnectPhones();

  expectPostsOnBothPhones(tove.memberId, ['data1', 'data1', 'data1']);
  expect(secondPhone.notices).toMatchObject([{ commandName: 'assignPost', refusal: { code: 'buildingFull' } }]);
});

test('a replacement inherits the post that the other officer has just set', async () => {
  const replacementId = secondPhone.alliance.actor.memberId;
  await firstPhone.alliance.submit(assignPost, { ...tove, stageIndex: 0, postId: 'tower' });
  await secondPhone.alliance.submit(replaceStarter, { ...tove, replacementId });

  await reconnectPhones();

  expectPostsOnBothPhones(replacementId, ['tower', 'tower', 'tower']);
  expectPostsOnBothPhones(tove.memberId, undefined);
});
