import { STORM_SCHEDULES, TEAMS, type StormType } from '@alliance/core/game/storms';
import { getDefaultSignupDeadline, getStormDay } from '@alliance/core/storms/schedule';
import type { StormMatch } from '@alliance/core/storms/tables';
import { addWeeks } from '@alliance/core/time/calendar';
import { getGameDay, getGameTimestamp, getGameWeek, getServerTime } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate, formatLocalTime } from '../../i18n/formatTime.ts';
import { ChoiceChips, SegmentedControl } from '../../ui/choices.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Field } from '../../ui/TextField.tsx';
import { DateTimeRow } from '../shared/DateTimeRow.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';

const OFFERED_WEEK_OFFSETS = [-1, 0, 1];

export type MatchSchedule = Pick<StormMatch, 'team' | 'startsAt' | 'signupClosesAt'>;

interface MatchScheduleFieldsProps {
  readonly type: StormType;
  readonly schedule: MatchSchedule;
  readonly onChange: (schedule: MatchSchedule) => void;
}

export const MatchScheduleFields = observer(function MatchScheduleFields({
  type,
  schedule,
  onChange,
}: MatchScheduleFieldsProps): ReactElement {
  const { clock, profile } = useAlliance();
  const { resetTime } = profile;
  const { team, startsAt, signupClosesAt } = schedule;
  const currentTime = clock.observeMinute();
  const gameDay = getGameDay(startsAt, resetTime);
  const serverTime = getServerTime(startsAt, resetTime);
  const isPast = startsAt <= currentTime;

  /** A deadline that the officer chose stays, as long as it is still before the start. */
  function changeStart(newStart: Timestamp): void {
    const keepsDeadline =
      signupClosesAt !== getDefaultSignupDeadline(startsAt, resetTime, currentTime) &&
      currentTime < signupClosesAt &&
      signupClosesAt <= newStart;
    onChange({
      team,
      startsAt: newStart,
      signupClosesAt: keepsDeadline ? signupClosesAt : getDefaultSignupDeadline(newStart, resetTime, currentTime),
    });
  }

  const dayOptions = OFFERED_WEEK_OFFSETS.map((offset) => {
    const day = getStormDay(type, addWeeks(getGameWeek(currentTime, resetTime), offset));
    return { value: day, label: formatDate(day) };
  });
  const timeOptions = STORM_SCHEDULES[type].startTimes.map((time) => ({
    value: time,
    label: t('time.withServerTime', {
      localTime: formatLocalTime(getGameTimestamp(gameDay, time, resetTime)),
      serverTime: time,
    }),
  }));

  return (
    <>
      <Field label={t('storms.form.team')}>
        <SegmentedControl
          label={t('storms.form.team')}
          options={TEAMS.map((value) => ({ value, label: t('storms.form.teamName', { team: value }) }))}
          value={team}
          onChange={(newTeam) => onChange({ ...schedule, team: newTeam })}
        />
      </Field>
      <Field label={t('storms.form.week')}>
        <ChoiceChips
          label={t('storms.form.week')}
          options={dayOptions}
          value={gameDay}
          onChange={(day) => changeStart(getGameTimestamp(day, serverTime, resetTime))}
        />
      </Field>
      <Field label={t('storms.form.usualTimes')}>
        <ChoiceChips
          label={t('storms.form.usualTimes')}
          options={timeOptions}
          value={serverTime}
          onChange={(time) => changeStart(getGameTimestamp(gameDay, time, resetTime))}
        />
      </Field>
      <DateTimeRow
        label={t('storms.form.start')}
        detail={t('time.serverTime', { serverTime })}
        value={startsAt}
        onChange={changeStart}
      />
      {!isPast && (
        <DateTimeRow
          label={t('storms.form.deadline')}
          detail={t('time.serverTime', { serverTime: getServerTime(signupClosesAt, resetTime) })}
          value={signupClosesAt}
          onChange={(deadline) => onChange({ ...schedule, signupClosesAt: deadline })}
        />
      )}
      {signupClosesAt > startsAt && <ErrorBanner message={t('refusals.deadlineAfterStart')} />}
      <Footnote>{isPast ? t('storms.form.pastHint') : t('storms.form.timeHint')}</Footnote>
    </>
  );
});
