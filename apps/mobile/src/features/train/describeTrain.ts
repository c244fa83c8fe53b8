import { members } from '@alliance/core/members/tables';
import type { RecordView } from '@alliance/core/records/recordStore';
import type { CalendarDate } from '@alliance/core/time/calendar';
import type { ConductorStanding } from '@alliance/core/train/fairness';
import { t } from 'i18next';
import { formatRelativeDate } from '../../i18n/formatTime.ts';

export function getSeatName(view: RecordView, memberId: string): string {
  return view.get(members, { id: memberId })?.name ?? t('common.formerMember');
}

/** `2 turns · latest Sun 15 Nov` */
export function describeStanding({ turnCount, lastTurnDate }: ConductorStanding, today: CalendarDate): string {
  if (lastTurnDate === null) return t('train.standing.noTurn');
  return t('train.standing.turns', { count: turnCount, date: formatRelativeDate(lastTurnDate, today) });
}
