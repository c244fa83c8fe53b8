import { pairSubstitute, setBuildingLabel, setFaction, setJudicator } from '@alliance/core/plans/planCommands';
import { setWithdrawal } from '@alliance/core/storms/rosterCommands';
import { PlannedMatch } from '@alliance/core/testing/PlannedMatch';
import { beforeAll, expect, test } from 'vitest';
import { initializeI18n } from '@alliance/mobile/i18n/i18n';
import { formatPlanOutline } from '@alliance/mobile/features/plans/planOutline';

beforeAll(initializeI18n);

function formatOutline({ match, lineup }: PlannedMatch): string {
  return formatPlanOutline(match, lineup, '02:00');
}

test('lists the opening posts, and then only the players who move', async () => {
  const planned = await PlannedMatch.create('canyon', 4);
  const { alliance, matchId } = planned;
  await alliance.execute(setFaction, { matchId, faction: 'rulebringers' });
  await alliance.execute(setJudicator, { ...planned.getKey(1), isJudicator: true });
  await alliance.execute(setBuildingLabel, { matchId, buildingId: 'tower', label: 'North' });
  await alliance.execute(pairSubstitute, { matchId, substituteId: planned.getId(5), starterId: planned.getId(2) });
  for (const playerNumber of [1, 2, 3]) await planned.assignPost(playerNumber, 'tower');
  await planned.assignPost(3, 'defense1', 1);
  await planned.assignPost(1, 'lab', 2);

  expect(formatOutline(planned).split('\n')).toEqual([
    'Canyon Storm A, Fri 18:00 ST',
    'Rulebringers',
    'Judicators: P1',
    '',
    'North: P1, P2, P3',
    '',
    'From 5:00',
    'Defense 1 (8:00): P3',
    '',
    'From 12:00',
    'Lab: P1',
    '',
    'No post: P4',
    'Subs: P5 (for P2), P6',
  ]);
});

test('leaves out a starter who has withdrawn', async () => {
  const planned = await PlannedMatch.create('desert', 2);
  await planned.assignPost(1, 'info');
  await planned.assignPost(2, 'info');

  await planned.alliance.execute(setWithdrawal, { ...planned.getKey(1), hasWithdrawn: true });

  expect(formatOutline(planned)).toBe('Desert Storm A, Fri 18:00 ST\n\nInfo: P2\n\nSubs: P3, P4');
});
