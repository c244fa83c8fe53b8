import { findPreviousName } from '@alliance/core/activity/activityQueries';
import type { ActivityEntry, FieldChange, FieldValue } from '@alliance/core/activity/tables';
import { members } from '@alliance/core/members/tables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import type { RecordView } from '@alliance/core/records/recordStore';
import { t } from 'i18next';
import { formatDate, formatDayAndMonth, formatLocalDate, formatLocalTime } from '../../i18n/formatTime.ts';
import { describeTimeZone } from '../shared/timeZones.ts';

/** `Orla made Rowan R4`, with the members' current names. */
export function getSentence(view: RecordView, entry: ActivityEntry): string {
  return t(`activity.sentences.${entry.action}`, {
    actor: getMemberName(view, entry.actorId),
    members: describeMembers(view, entry),
    newValue: String(entry.fieldChanges[0]?.newValue ?? ''),
  });
}

/** Returns the lines under the sentence: the match, Exercise or dates, and each changed value. */
export function listDetails(view: RecordView, entry: ActivityEntry): string[] {
  const previousName = findPreviousName(view, entry);
  if (previousName !== undefined) return [t('activity.previousName', { name: previousName })];
  return [describeSubject(entry), ...entry.fieldChanges.map(describeFieldChange)].filter((line) => line !== undefined);
}

function getMemberName(view: RecordView, memberId: string): string {
  return view.get(members, { id: memberId })?.name ?? t('common.formerMember');
}

function describeMembers(view: RecordView, { actorId, memberIds }: ActivityEntry): string {
  if (memberIds.length > 2) return t('activity.manyMembers', { count: memberIds.length });
  const [first = '', second] = memberIds.map((id) =>
    id === actorId ? t('activity.themselves') : getMemberName(view, id),
  );
  return second === undefined ? first : t('activity.twoMembers', { first, second });
}

function describeSubject({ action, subject }: ActivityEntry): string | undefined {
  if (!subject) return undefined;
  if (subject.type === 'match') {
    const title = t('storms.shortTitle', { storm: t(`storms.types.${subject.stormType}`), team: subject.team });
    return t('activity.datedSubject', { title, date: formatLocalDate(subject.startsAt) });
  }
  if (subject.type === 'exercise') {
    return t('activity.datedSubject', { title: t(`exercises.kinds.${subject.kind}`), date: formatDate(subject.date) });
  }
  const [firstDate, lastDate] = [formatDayAndMonth(subject.firstDate), formatDayAndMonth(subject.lastDate)];
  if (subject.firstDate !== subject.lastDate) return t('activity.dateRange', { firstDate, lastDate });
  const isWeekly = action === 'donationsChanged' || action === 'vsChanged';
  return isWeekly ? t('activity.week', { date: firstDate }) : formatDate(subject.firstDate);
}

function describeFieldChange({ field, previousValue, newValue }: FieldChange): string {
  return t(previousValue === null ? 'activity.fieldValue' : 'activity.fieldChange', {
    field: t(`activity.fields.${field}`),
    previousValue: formatValue(field, previousValue),
    newValue: formatValue(field, newValue),
  });
}

function formatValue(field: FieldChange['field'], value: FieldValue): string {
  if (value === null) return t('activity.noValue');
  if (typeof value === 'boolean') return t(value ? 'alliance.settings.on' : 'alliance.settings.off');
  if (typeof value === 'number') return field === 'server' ? String(value) : formatAmount(value);
  switch (field) {
    case 'startsAt':
    case 'signupClosesAt':
      return t('time.dayAndTime', { day: formatLocalDate(value), time: formatLocalTime(value) });
    case 'date':
      return formatDate(value);
    case 'result':
      return t(value === 'win' ? 'storms.results.win' : 'storms.results.loss');
    case 'timeZone':
      return describeTimeZone(value).title;
    default:
      return value;
  }
}
