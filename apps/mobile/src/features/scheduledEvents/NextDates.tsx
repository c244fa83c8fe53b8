import { getLiveThreshold, listScheduledStarts } from '@alliance/core/scheduledEvents/occurrences';
import { setOccurrenceSkipped } from '@alliance/core/scheduledEvents/scheduledEventCommands';
import { getServerTime } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDate, formatLocalTime } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { ScheduledEventProps } from './ScheduledEventRoute.tsx';

const DATE_COUNT = 5;

export const NextDates = observer(function NextDates({ event }: ScheduledEventProps): ReactElement {
  const starts = listScheduledStarts(event, getLiveThreshold(useAlliance().clock.observeMinute()), DATE_COUNT);
  return (
    <Section title={t('scheduledEvents.dates')}>
      <RowGroup>
        {starts.map((startsAt) => (
          <OccurrenceRow key={startsAt} event={event} startsAt={startsAt} />
        ))}
      </RowGroup>
    </Section>
  );
});

const OccurrenceRow = observer(function OccurrenceRow({
  event,
  startsAt,
}: ScheduledEventProps & { readonly startsAt: Timestamp }): ReactElement {
  const alliance = useAlliance();
  const isSkipped = event.skippedStarts.includes(startsAt);
  const action = isSkipped ? 'restore' : 'skip';
  const date = formatLocalDate(startsAt);
  const time = t('time.withServerTime', {
    localTime: formatLocalTime(startsAt),
    serverTime: getServerTime(startsAt, alliance.profile.resetTime),
  });
  return (
    <ListRow
      title={date}
      titleColor={isSkipped ? 'textMuted' : 'textPrimary'}
      subtitle={isSkipped ? t('scheduledEvents.skipped') : time}
      subtitleColor={isSkipped ? 'danger' : 'textSecondary'}
      action={
        alliance.isOfficer && (
          <Button
            label={t(`scheduledEvents.${action}`)}
            accessibilityLabel={t(`scheduledEvents.${action}Date`, { date })}
            variant="secondary"
            isSmall
            onPress={() =>
              alliance.submit(setOccurrenceSkipped, { eventId: event.id, startsAt, isSkipped: !isSkipped })
            }
          />
        )
      }
    />
  );
});
