import { attendanceMarks } from '../attendance/tables.ts';
import { exercises, type Exercise } from '../exercises/tables.ts';
import { scores } from '../scores/tables.ts';
import { rosterSlots, stormMatches, type StormMatch } from '../storms/tables.ts';
import type { ActivityAction } from './actions.ts';
import { createActivity, type Activity, type ActivitySubject } from './tables.ts';
import { listFieldChanges, type RecordDiff, type WriteDiff } from './WriteDiff.ts';

const ACTIONS_BY_ROLE = { starter: 'startersAdded', sub: 'substitutesAdded' } as const;

interface MemberChange {
  readonly action: ActivityAction;
  readonly eventId: string;
  readonly memberId: string;
}

export function createMatchSubject({ id, type, team, startsAt }: StormMatch): ActivitySubject {
  return { type: 'match', id, stormType: type, team, startsAt };
}

export function createExerciseSubject({ id, kind, date }: Exercise): ActivitySubject {
  return { type: 'exercise', id, kind, date };
}

/** Covers Storm matches and Exercises, with their rosters, scores and attendance. */
export async function listEventActivities(write: WriteDiff): Promise<Activity[]> {
  const activities = [
    ...(await write.list(stormMatches)).flatMap(listMatchActivities),
    ...(await write.list(exercises)).map(createExerciseActivity),
  ];
  const subjectsByEventId = new Map<string, ActivitySubject | undefined>();
  for (const { action, eventId, memberId } of await listMemberChanges(write)) {
    if (!subjectsByEventId.has(eventId)) subjectsByEventId.set(eventId, await findSubject(write, eventId));
    const subject = subjectsByEventId.get(eventId);
    // The records of a deleted event are covered by the entry of its deletion.
    if (subject) activities.push(createActivity(action, { subject, memberIds: [memberId] }));
  }
  return activities;
}

function listMatchActivities(diff: RecordDiff<StormMatch>): Activity[] {
  const { before, after } = diff;
  const subject = createMatchSubject(diff.latest);
  if (!before) return [createActivity('matchCreated', { subject })];
  if (!after) return [createActivity('matchCancelled', { subject })];

  const activities: Activity[] = [];
  const scheduleChanges = listFieldChanges(diff, ['startsAt', 'signupClosesAt', 'team']);
  if (scheduleChanges.length > 0) {
    activities.push(createActivity('matchRescheduled', { subject, fieldChanges: scheduleChanges }));
  }
  if (before.preparation !== after.preparation) {
    activities.push(
      createActivity(after.preparation === 'rostered' ? 'rosterPublished' : 'signupsOpened', { subject }),
    );
  }
  const resultChanges = listFieldChanges(diff, ['result', 'ownScore', 'opponentScore']);
  if (resultChanges.length > 0 || (after.isClosed && !before.isClosed)) {
    activities.push(createActivity('resultRecorded', { subject, fieldChanges: resultChanges }));
  }
  if (before.isClosed && !after.isClosed) activities.push(createActivity('matchReopened', { subject }));
  return activities;
}

function createExerciseActivity(diff: RecordDiff<Exercise>): Activity {
  const subject = createExerciseSubject(diff.latest);
  if (!diff.before) return createActivity('exerciseCreated', { subject });
  if (!diff.after) return createActivity('exerciseDeleted', { subject });
  return createActivity('exerciseUpdated', { subject, fieldChanges: listFieldChanges(diff, ['date', 'tier']) });
}

/** Compares single fields, because moving an event to another week rewrites all of its records. */
async function listMemberChanges(write: WriteDiff): Promise<MemberChange[]> {
  const changes: MemberChange[] = [];
  for (const { before, after, latest } of await write.list(rosterSlots)) {
    const action = after ? ACTIONS_BY_ROLE[after.role] : 'slotsRemoved';
    if (before?.role !== after?.role) changes.push({ action, eventId: latest.matchId, memberId: latest.memberId });
  }
  for (const { before, after, latest } of await write.list(scores)) {
    if (before?.value === after?.value) continue;
    changes.push({ action: 'scoresChanged', eventId: latest.eventId, memberId: latest.memberId });
  }
  for (const { before, after, latest } of await write.list(attendanceMarks)) {
    if (before?.status === after?.status) continue;
    changes.push({ action: 'attendanceChanged', eventId: latest.matchId, memberId: latest.memberId });
  }
  return changes;
}

async function findSubject(write: WriteDiff, eventId: string): Promise<ActivitySubject | undefined> {
  const match = await write.get(stormMatches, { id: eventId });
  if (match) return createMatchSubject(match);
  const exercise = await write.get(exercises, { id: eventId });
  return exercise && createExerciseSubject(exercise);
}
