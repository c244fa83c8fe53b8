import { donations, vsRecords } from '../contributions/tables.ts';
import { powerSnapshots } from '../members/tables.ts';
import type { CalendarDate } from '../time/calendar.ts';
import { trainDays } from '../train/tables.ts';
import type { ActivityAction } from './actions.ts';
import { createActivity, type Activity } from './tables.ts';
import type { WriteDiff } from './WriteDiff.ts';

interface DatedChange {
  readonly memberId: string;
  readonly date: CalendarDate;
}

/** Covers power, donations, VS points and the train rota, with one entry each however many dates the write spans. */
export async function listDatedActivities(write: WriteDiff, actorId: string): Promise<Activity[]> {
  const toWeeklyChange = ({ latest }: { latest: { memberId: string; week: CalendarDate } }): DatedChange => ({
    memberId: latest.memberId,
    date: latest.week,
  });
  const powerChanges = (await write.list(powerSnapshots, 'date')).map(({ latest }) => latest);
  const isOwnPower = powerChanges.every(({ memberId }) => memberId === actorId);
  return [
    ...summarizeChanges('powerChanged', isOwnPower ? [] : powerChanges),
    ...summarizeChanges('donationsChanged', (await write.list(donations, 'week')).map(toWeeklyChange)),
    ...summarizeChanges('vsChanged', (await write.list(vsRecords, 'week')).map(toWeeklyChange)),
    ...summarizeChanges('trainChanged', await listTrainChanges(write)),
  ];
}

/** Must not read `topCandidateId`: a vote changes it, and an entry would name the voter. */
async function listTrainChanges(write: WriteDiff): Promise<DatedChange[]> {
  return (await write.list(trainDays)).flatMap(({ before, after, latest }) =>
    (['conductorId', 'assignedVipId'] as const).flatMap((field) => {
      const memberId = after?.[field] ?? before?.[field];
      return memberId && before?.[field] !== after?.[field] ? [{ memberId, date: latest.date }] : [];
    }),
  );
}

function summarizeChanges(action: ActivityAction, changes: readonly DatedChange[]): Activity[] {
  const [firstDate, ...laterDates] = changes.map(({ date }) => date).sort();
  if (firstDate === undefined) return [];
  const subject = { type: 'period', firstDate, lastDate: laterDates.at(-1) ?? firstDate } as const;
  return [createActivity(action, { subject, memberIds: changes.map(({ memberId }) => memberId) })];
}
