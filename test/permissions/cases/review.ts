import { randomUUID } from 'node:crypto';
import { deleteTimeOff, setAttendance, setTimeOff } from '@alliance/core/attendance/attendanceCommands';
import { createExercise, deleteExercise, updateExercise } from '@alliance/core/exercises/exerciseCommands';
import { createSelfOrOfficerCases, OFFICERS, type PermissionCase, type Scenario } from '../permissionCase.ts';
import { addPlayedMatch } from './storms.ts';

function createExerciseInput() {
  return { exerciseId: randomUUID(), kind: 'marshal' as const, date: '2027-01-09', tier: 8, notes: '', entries: [] };
}

async function addExercise({ leader }: Scenario): Promise<string> {
  const input = createExerciseInput();
  await leader.execute(createExercise, input);
  return input.exerciseId;
}

function createTimeOffInput(memberId: string) {
  return { memberId, timeOffId: randomUUID(), details: { startDate: '2027-01-14', endDate: '2027-01-17', reason: '' } };
}

export default [
  { command: createExercise, allowedRoles: OFFICERS, prepare: createExerciseInput },
  {
    command: updateExercise,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ exerciseId: await addExercise(scenario), tier: 9, entries: [] }),
  },
  {
    command: deleteExercise,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({ exerciseId: await addExercise(scenario) }),
  },
  {
    command: setAttendance,
    allowedRoles: OFFICERS,
    prepare: async (scenario) => ({
      matchId: await addPlayedMatch(scenario),
      entries: [{ memberId: scenario.caller.memberId, status: 'played' }],
    }),
  },
  ...createSelfOrOfficerCases(setTimeOff, createTimeOffInput),
  ...createSelfOrOfficerCases(deleteTimeOff, async (memberId, { leader }) => {
    const input = createTimeOffInput(memberId);
    await leader.execute(setTimeOff, input);
    return { memberId, timeOffId: input.timeOffId };
  }),
] satisfies PermissionCase[];
