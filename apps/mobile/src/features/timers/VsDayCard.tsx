import { addDays, getWeekdayIndex, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { getZonedDateTime } from '@alliance/core/time/timeZone';
import { getGameDayPeriod, getVsDay } from '@alliance/core/timers/vsDay';
import { t } from 'i18next';
import range from 'lodash/range.js';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalTime, formatWeekday } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { Countdown } from '../shared/Countdown.tsx';
import { describeTimeZone } from '../shared/timeZones.ts';
import { useAlliance } from '../shell/contexts.ts';
import { DayToggle, type DayTone } from './DayToggle.tsx';

/** Shows `gameDay`, or another day of its week that the player taps. Key it by `gameDay`. */
export const VsDayCard = observer(function VsDayCard({ gameDay }: { readonly gameDay: CalendarDate }): ReactElement {
  const { resetTime, timeZone } = useAlliance().profile;
  const [selectedDay, setSelectedDay] = useState(gameDay);
  const { theme, victoryPoints } = getVsDay(selectedDay);
  const resetAt = getGameDayPeriod(gameDay, resetTime).endsAt;
  const isDuelDay = theme !== 'noDuel';
  const actions = t(`timers.vs.actions.${theme}`);

  function getTone(day: CalendarDate): DayTone {
    if (day === selectedDay) return 'selected';
    if (day === gameDay) return 'current';
    return getVsDay(day).theme === 'enemyBuster' ? 'buster' : 'plain';
  }

  return (
    <Card style={{ gap: spacing.tiny }}>
      <Row align="flex-end">
        <Column gap={2} fills>
          <Text variant="label" color="textMuted">
            {isDuelDay
              ? t('timers.vs.overline', { number: getWeekdayIndex(selectedDay) + 1 })
              : t('timers.vs.restOverline')}
          </Text>
          <Text variant="heading">{t(`timers.vs.themes.${theme}`)}</Text>
        </Column>
        <Column gap={0} align="flex-end">
          <Countdown until={resetAt} variant="heading" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('timers.vs.toReset', { time: formatLocalTime(resetAt) })}
          </Text>
        </Column>
      </Row>
      <Row role="tablist" aria-label={t('timers.vs.week')} gap={0}>
        {range(7).map((weekdayIndex) => {
          const day = addDays(getWeekStart(gameDay), weekdayIndex);
          return (
            <DayToggle
              key={day}
              role="tab"
              aria-selected={day === selectedDay}
              text={formatWeekday(day)}
              tone={getTone(day)}
              onPress={() => setSelectedDay(day)}
            />
          );
        })}
      </Row>
      <Text variant="caption" color="textSecondary">
        {isDuelDay
          ? t('timers.vs.scores', { points: t('timers.vs.victoryPoints', { count: victoryPoints }), actions })
          : actions}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('timers.vs.reset', {
          time: getZonedDateTime(resetAt, timeZone).time,
          zone: describeTimeZone(timeZone).title,
        })}
      </Text>
    </Card>
  );
});
