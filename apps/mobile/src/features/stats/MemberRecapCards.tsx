import type { EventResult, MemberRecap } from '@alliance/core/stats/recap';
import type { TimeOfDay } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { openEvent } from './openEvent.ts';
import { formatEventWeekday, formatPlacement, joinDetails } from './formatStats.ts';
import { METRIC_STYLES } from './metricStyles.ts';
import { ParticipationSummary } from './ParticipationSummary.tsx';
import { RecordedAmount } from './RecordedAmount.tsx';

const CONTRIBUTION_METRICS = ['vs', 'donations', 'heroPower'] as const;

interface MemberEventsCardProps {
  readonly recap: MemberRecap;
  readonly resetTime: TimeOfDay;
}

export function MemberEventsCard({ recap, resetTime }: MemberEventsCardProps): ReactElement {
  const { ratio, recordedCount, heldCount } = recap.participation;
  const hasEvents = heldCount > 0;
  return (
    <RowGroup>
      <ParticipationSummary
        ratio={ratio}
        title={
          hasEvents ? t('stats.recap.recordedEvents', { recordedCount, count: heldCount }) : t('stats.recap.noEvents')
        }
        detail={t(hasEvents ? 'stats.recap.noRecordNote' : 'stats.recap.noEventsDetail')}
      />
      {recap.results.map((result) => (
        <EventResultRow key={result.event.id} result={result} resetTime={resetTime} />
      ))}
    </RowGroup>
  );
}

function EventResultRow({
  result,
  resetTime,
}: {
  readonly result: EventResult;
  readonly resetTime: TimeOfDay;
}): ReactElement {
  const { event, match, placement, isRecorded } = result;
  return (
    <ListRow
      title={t(`stats.metrics.${event.kind}`)}
      subtitle={joinDetails([
        formatEventWeekday(event, resetTime, match?.startsAt),
        placement && formatPlacement(placement),
      ])}
      leading={<IconTile {...METRIC_STYLES[event.kind]} />}
      trailing={
        isRecorded && !placement ? (
          <Chip label={t('stats.recap.noTotal')} />
        ) : (
          <RecordedAmount value={placement?.value ?? null} />
        )
      }
      onPress={() => openEvent(event, match)}
    />
  );
}

export function MemberContributionsCard({ recap }: { readonly recap: MemberRecap }): ReactElement {
  return (
    <RowGroup>
      {CONTRIBUTION_METRICS.map((metric) => {
        const placement = recap[metric];
        return (
          <ListRow
            key={metric}
            title={t(`stats.metrics.${metric}`)}
            subtitle={placement ? formatPlacement(placement) : undefined}
            leading={<IconTile {...METRIC_STYLES[metric]} />}
            trailing={<RecordedAmount value={placement?.value ?? null} />}
          />
        );
      })}
      {recap.kudosCount > 0 && (
        <ListRow
          title={t('stats.recap.kudosReceived')}
          leading={<IconTile {...METRIC_STYLES.kudos} />}
          trailing={<RecordedAmount value={recap.kudosCount} />}
        />
      )}
    </RowGroup>
  );
}
