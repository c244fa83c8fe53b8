import { randomUUID } from 'node:crypto';
import { members } from '@alliance/core/members/tables';
import { proposeAssignments } from '@alliance/core/plans/proposeAssignments';
import { resolveStrategyId } from '@alliance/core/plans/strategies';
import { battlePlans, createEmptyPlan, planAssignments, savedPlans } from '@alliance/core/plans/tables';
import { rosterSlots, stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { addWeeks } from '@alliance/core/time/calendar';
import sortBy from 'lodash/sortBy.js';
import type { DemoContext } from './demoContext.ts';

const SAVED_PLAN_NAMES = { desert: 'Friday standard', canyon: 'Hold the Tower' };
const PAIRED_SUBSTITUTE_COUNT = 2;

/** Plans the rostered matches since last week, and saves last week's plans of team A for reuse. */
export async function seedPlans(demo: DemoContext): Promise<void> {
  const previousWeek = addWeeks(demo.currentWeek, -1);
  for (const match of await demo.records.list(stormMatches)) {
    if (match.preparation !== 'rostered' || match.week < previousWeek) continue;
    await seedPlan(demo, match, match.week === previousWeek && match.team === 'A');
  }
}

async function seedPlan({ records }: DemoContext, match: StormMatch, isSaved: boolean): Promise<void> {
  const canyonFaction = match.team === 'A' ? 'rulebringers' : 'dawnbreakers';
  const faction = match.type === 'canyon' ? canyonFaction : null;
  const strategyId = resolveStrategyId(match.type, faction, null);

  const slots = await records.listBy(rosterSlots, 'matchId', match.id);
  const players = sortBy(await records.list(members), 'name').map(({ id, heroPower }) => ({
    memberId: id,
    power: heroPower ?? 0,
    role: slots.find(({ memberId }) => memberId === id)?.role,
  }));
  const starters = players.filter(({ role }) => role === 'starter');
  const pairedSubstitutes = players.filter(({ role }) => role === 'sub').slice(0, PAIRED_SUBSTITUTE_COUNT);
  const assignments = proposeAssignments(strategyId, faction, starters);

  records.put(battlePlans, { ...createEmptyPlan(match), faction, strategyId });
  for (const [index, assignment] of assignments.toReversed().entries()) {
    const substituteId = pairedSubstitutes[index]?.memberId ?? null;
    records.put(planAssignments, { ...assignment, matchId: match.id, substituteId, week: match.week });
  }
  if (!isSaved) return;
  records.put(savedPlans, {
    id: randomUUID(),
    name: SAVED_PLAN_NAMES[match.type],
    stormType: match.type,
    faction,
    strategyId,
    labels: {},
    assignments,
    briefing: match.briefing,
    savedAt: match.startsAt,
  });
}
