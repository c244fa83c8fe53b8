import { randomUUID } from 'node:crypto';
import { createPact, deletePact, setPactStatus, updatePact } from '@alliance/core/pacts/pactCommands';
import {
  createScheduledEvent,
  deleteScheduledEvent,
  setOccurrenceSkipped,
  updateScheduledEvent,
} from '@alliance/core/scheduledEvents/scheduledEventCommands';
import {
  addObjective,
  deleteObjective,
  moveObjectiveToTop,
  renameObjective,
  setObjectiveDone,
} from '@alliance/core/season/objectiveCommands';
import {
  createTerritoryTarget,
  deleteTerritoryTarget,
  setReadinessCheck,
  setSeasonStart,
  updateTerritoryTarget,
} from '@alliance/core/season/seasonCommands';
import { OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';

const PACT = { tag: 'IRON', name: 'Iron Pact', server: null, since: '2026-12-01', terms: '', contact: '' };
const TARGET = { name: 'North city', kind: 'city', level: 3, notes: '' } as const;
const EVENT = {
  kind: 'other',
  title: 'Zombie Siege',
  notes: '',
  startsAt: '2027-02-01T20:00:00.000Z',
  intervalDays: 7,
  reminderMinutes: 15,
} as const;

async function preparePact({ leader }: Scenario, input: object = {}): Promise<object> {
  const pactId = randomUUID();
  await leader.execute(createPact, { pactId, details: PACT });
  return { pactId, ...input };
}

async function prepareTarget({ leader }: Scenario, input: object = {}): Promise<object> {
  const targetId = randomUUID();
  await leader.execute(createTerritoryTarget, { targetId, details: TARGET });
  return { targetId, ...input };
}

async function prepareObjective({ leader }: Scenario, input: object = {}): Promise<object> {
  const objectiveId = randomUUID();
  await leader.execute(addObjective, { objectiveId, season: 4, title: 'Declare a target' });
  return { objectiveId, ...input };
}

async function prepareEvent({ leader }: Scenario, input: object = {}): Promise<object> {
  const eventId = randomUUID();
  await leader.execute(createScheduledEvent, { eventId, details: EVENT });
  return { eventId, ...input };
}

function createOfficerCase(command: { name: string }, prepare: (scenario: Scenario) => unknown): PermissionCase {
  return { command, allowedRoles: OFFICERS, prepare };
}

export default [
  createOfficerCase(createPact, () => ({ pactId: randomUUID(), details: PACT })),
  createOfficerCase(updatePact, (scenario) => preparePact(scenario, { details: { ...PACT, server: 1290 } })),
  createOfficerCase(setPactStatus, (scenario) => preparePact(scenario, { status: 'ended' })),
  createOfficerCase(deletePact, preparePact),
  createOfficerCase(setSeasonStart, () => ({ season: 4, startDate: '2026-12-21' })),
  createOfficerCase(createTerritoryTarget, () => ({ targetId: randomUUID(), details: TARGET })),
  createOfficerCase(updateTerritoryTarget, (scenario) => prepareTarget(scenario, { details: { ...TARGET, level: 4 } })),
  createOfficerCase(setReadinessCheck, (scenario) => prepareTarget(scenario, { check: 'adjacency', isDone: true })),
  createOfficerCase(deleteTerritoryTarget, prepareTarget),
  createOfficerCase(addObjective, () => ({ objectiveId: randomUUID(), season: 4, title: 'Invite an ally' })),
  createOfficerCase(renameObjective, (scenario) => prepareObjective(scenario, { title: 'Invite an ally' })),
  createOfficerCase(setObjectiveDone, (scenario) => prepareObjective(scenario, { isDone: true })),
  createOfficerCase(moveObjectiveToTop, prepareObjective),
  createOfficerCase(deleteObjective, prepareObjective),
  createOfficerCase(createScheduledEvent, () => ({ eventId: randomUUID(), details: EVENT })),
  createOfficerCase(updateScheduledEvent, (scenario) =>
    prepareEvent(scenario, { details: { ...EVENT, intervalDays: 2 } }),
  ),
  createOfficerCase(setOccurrenceSkipped, (scenario) =>
    prepareEvent(scenario, { startsAt: EVENT.startsAt, isSkipped: true }),
  ),
  createOfficerCase(deleteScheduledEvent, prepareEvent),
];
