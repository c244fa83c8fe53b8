import { randomUUID } from 'node:crypto';
import { createExerciseSubject, createMatchSubject } from '@alliance/core/activity/eventActivities';
import { activityEntries, createActivity, type Activity, type ActivitySource } from '@alliance/core/activity/tables';
import { donations } from '@alliance/core/contributions/tables';
import { exercises } from '@alliance/core/exercises/tables';
import { memberChanges, members } from '@alliance/core/members/tables';
import { scores } from '@alliance/core/scores/tables';
import { rosterSlots, stormMatches } from '@alliance/core/storms/tables';
import { addDays } from '@alliance/core/time/calendar';
import { DEFAULT_RESET_TIME, getGameTimestamp } from '@alliance/core/time/gameTime';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '@alliance/core/time/timestamp';
import { getMemberByName, type DemoContext } from './demoContext.ts';
import { DEMO_LOGINS } from './logins.ts';

interface DemoEntry extends Activity {
  readonly login: 'leader' | 'officer';
  readonly occurredAt: Timestamp;
  readonly source?: ActivitySource;
}

/** Adds the entries that the other demo records would have left, had officers entered them. */
export async function seedActivity(demo: DemoContext): Promise<void> {
  const { records, currentTime } = demo;
  const allMembers = await records.list(members);
  const entries = [
    ...(await listMemberEntries(demo)),
    ...(await listMatchEntries(demo)),
    ...(await listRecordEntries(demo)),
  ];
  for (const { login, source = 'manual', ...entry } of entries.filter(({ occurredAt }) => occurredAt < currentTime)) {
    const actorId = getMemberByName(allMembers, DEMO_LOGINS[login].memberName).id;
    records.put(activityEntries, { ...entry, id: randomUUID(), date: entry.occurredAt.slice(0, 10), actorId, source });
  }
}

function listMemberIds(records: readonly { memberId: string }[]): string[] {
  return [...new Set(records.map(({ memberId }) => memberId))];
}

async function listMemberEntries({ records, currentTime }: DemoContext): Promise<DemoEntry[]> {
  const entries: DemoEntry[] = [];
  for (const { memberId, changedAt, field, previousValue, newValue } of await records.list(memberChanges)) {
    const activity =
      field === 'rank'
        ? createActivity('rankChanged', { memberIds: [memberId], fieldChanges: [{ field, previousValue, newValue }] })
        : createActivity('memberRenamed', { memberIds: [memberId] });
    entries.push({ ...activity, login: 'leader', occurredAt: changedAt });
  }
  for (const { id, tenures } of await records.listBy(members, 'status', 'left')) {
    const occurredAt = tenures[0]?.leftAt;
    if (occurredAt)
      entries.push({ ...createActivity('memberRemoved', { memberIds: [id] }), login: 'officer', occurredAt });
  }
  return [
    ...entries,
    { ...createActivity('inviteCodeChanged'), login: 'leader', occurredAt: addMinutes(currentTime, -200) },
  ];
}

async function listMatchEntries({ records }: DemoContext): Promise<DemoEntry[]> {
  const entries: DemoEntry[] = [];
  for (const match of await records.list(stormMatches)) {
    if (match.preparation !== 'rostered') continue;
    const subject = createMatchSubject(match);
    const slots = await records.listBy(rosterSlots, 'matchId', match.id);
    const starterIds = listMemberIds(slots.filter(({ role }) => role === 'starter'));
    const rosteredAt = addMinutes(match.startsAt, -MINUTES_PER_DAY - 47);
    entries.push(
      {
        ...createActivity('startersAdded', { subject, memberIds: starterIds }),
        login: 'officer',
        occurredAt: rosteredAt,
      },
      { ...createActivity('rosterPublished', { subject }), login: 'officer', occurredAt: addMinutes(rosteredAt, 6) },
    );
    if (!match.isClosed) continue;
    const memberIds = listMemberIds(await records.listBy(scores, 'eventId', match.id));
    const fieldChanges = (['result', 'ownScore', 'opponentScore'] as const).map((field) => ({
      field,
      previousValue: null,
      newValue: match[field],
    }));
    const scannedAt = addMinutes(match.startsAt, 72);
    entries.push(
      {
        ...createActivity('scoresChanged', { subject, memberIds }),
        login: 'officer',
        source: 'scan',
        occurredAt: scannedAt,
      },
      {
        ...createActivity('resultRecorded', { subject, fieldChanges }),
        login: 'leader',
        occurredAt: addMinutes(scannedAt, 9),
      },
    );
  }
  return entries;
}

async function listRecordEntries({ records, pastWeeks }: DemoContext): Promise<DemoEntry[]> {
  const entries: DemoEntry[] = [];
  for (const exercise of await records.list(exercises)) {
    const activity = createActivity('exerciseCreated', { subject: createExerciseSubject(exercise) });
    entries.push({
      ...activity,
      login: 'officer',
      occurredAt: getGameTimestamp(exercise.date, '19:12', DEFAULT_RESET_TIME),
    });
  }
  for (const week of pastWeeks) {
    const activity = createActivity('donationsChanged', {
      subject: { type: 'period', firstDate: week, lastDate: week },
      memberIds: listMemberIds(await records.listBy(donations, 'week', week)),
    });
    const occurredAt = getGameTimestamp(addDays(week, 7), '07:25', DEFAULT_RESET_TIME);
    entries.push({ ...activity, login: 'leader', source: 'import', occurredAt });
  }
  return entries;
}
