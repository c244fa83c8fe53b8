import { randomUUID } from 'node:crypto';
import { COPPER_SEASON } from '@alliance/core/game/seasons';
import { objectives, seasonStarts, territoryTargets } from '@alliance/core/season/tables';
import { READINESS_CHECKS } from '@alliance/core/season/territory';
import { addWeeks } from '@alliance/core/time/calendar';
import { addMinutes } from '@alliance/core/time/timestamp';
import type { DemoContext } from './demoContext.ts';

const TARGETS = [
  {
    name: 'Cedar Pass',
    kind: 'stronghold',
    level: 5,
    notes: 'X:448 Y:562. Opens the way to Lantern Harbour.',
    doneCount: 10,
  },
  {
    name: 'Lantern Harbour',
    kind: 'city',
    level: 5,
    notes: 'X:471 Y:540. Backup: the level 4 to its west.',
    doneCount: 6,
  },
  { name: 'Inner ring, north', kind: 'city', level: 6, notes: '', doneCount: 2 },
] as const;

const OBJECTIVES = [
  { title: 'Confirm the Warlord and the Butler', isDone: true },
  { title: 'Invite [TIDE] to defend with us', isDone: true },
  { title: 'Assign Center and warehouse groups', isDone: false },
  { title: 'Get every Lab to level 20', isDone: false },
  { title: 'Climb into ranks 4 to 10', isDone: false },
];

/** The alliance is in week 4 of Season 4, the first week of Copper Conquest. */
export async function seedSeason({ records, currentTime, currentWeek }: DemoContext): Promise<void> {
  records.put(seasonStarts, { season: COPPER_SEASON, startDate: addWeeks(currentWeek, -3) });
  for (const [index, { doneCount, ...details }] of TARGETS.entries()) {
    records.put(territoryTargets, {
      id: randomUUID(),
      ...details,
      completedChecks: READINESS_CHECKS.slice(0, doneCount),
      createdAt: addMinutes(currentTime, index - TARGETS.length),
    });
  }
  for (const [sortIndex, objective] of OBJECTIVES.entries()) {
    records.put(objectives, { id: randomUUID(), season: COPPER_SEASON, ...objective, sortIndex });
  }
}
