import { getReliability, listStarterAttendance } from '@alliance/core/attendance/attendanceQueries';
import { listHeldEvents } from '@alliance/core/stats/heldEvents';
import { getParticipation } from '@alliance/core/stats/participation';
import { getMemberRecap } from '@alliance/core/stats/recap';
import { getMemberSeries, STAT_METRICS, type StatMetric } from '@alliance/core/stats/weeklyValues';
import { CHART_WEEK_COUNT, getCurrentWeek, getLastCompletedWeek, listWeeks } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { router } from 'expo-router';
import { t } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { ALLIANCE_STATS_LINKS } from './allianceStatsLinks.ts';
import { formatPercent, formatWeekRange } from './formatStats.ts';
import { MemberEventsCard } from './MemberRecapCards.tsx';
import { MetricChart } from './MetricChart.tsx';
import { MetricMenuButton } from './MetricMenuButton.tsx';
import { METRIC_STYLES } from './metricStyles.ts';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';

interface WeeksProps {
  readonly weeks: readonly CalendarDate[];
}

export const MeTab = observer(function MeTab(): ReactElement {
  const [metric, setMetric] = useState<StatMetric>('desert');
  const weeks = listWeeks(getCurrentWeek(useStatsContext()), CHART_WEEK_COUNT);

  return (
    <ScrollArea>
      <WeeksGate weeks={weeks}>
        <PowerChart weeks={weeks} />
        <LastWeekSection />
        <Section
          title={t('stats.me.byWeek')}
          trailing={<MetricMenuButton metrics={STAT_METRICS} metric={metric} onChange={setMetric} />}
        >
          <OwnChart key={metric} metric={metric} weeks={weeks} />
        </Section>
        <OwnChart metric="participation" weeks={weeks} />
        <AttendanceSection weeks={weeks} />
      </WeeksGate>
      <Section title={t('stats.allianceStats')}>
        <RowGroup>
          {ALLIANCE_STATS_LINKS.map(({ name, icon, color, needsPro }) => (
            <ListRow
              key={name}
              title={t(`stats.${name}.title`)}
              subtitle={t(`stats.${name}.summary`)}
              leading={<IconTile icon={icon} color={color} />}
              trailing={needsPro && <Chip label={t('common.pro')} color="accent" />}
              onPress={() => router.push(`/stats/${name}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollArea>
  );
});

const PowerChart = observer(function PowerChart({ weeks }: WeeksProps): ReactElement {
  const { ownMember, isOfficer } = useAlliance();
  const metric = ownMember.heroPower === null && ownMember.totalPower !== null ? 'totalPower' : 'heroPower';
  const values = getMemberSeries(useStatsContext(), ownMember, metric, weeks);
  const isEmpty = values.every((value) => value === null);
  return (
    <MetricChart
      metric={metric}
      weeks={weeks}
      values={values}
      emptyMessage={t(isOfficer ? 'stats.me.noPowerOfficer' : 'stats.me.noPowerMember')}
    >
      {isEmpty && isOfficer && (
        <Button label={t('stats.me.enterPower')} onPress={() => router.push('/records/power')} />
      )}
    </MetricChart>
  );
});

const OwnChart = observer(function OwnChart({
  metric,
  weeks,
}: WeeksProps & { readonly metric: StatMetric }): ReactElement {
  const values = getMemberSeries(useStatsContext(), useAlliance().ownMember, metric, weeks);
  return <MetricChart metric={metric} weeks={weeks} values={values} />;
});

const LastWeekSection = observer(function LastWeekSection(): ReactElement {
  const context = useStatsContext();
  const week = getLastCompletedWeek(context);
  const recap = getMemberRecap(context, useAlliance().ownMember, week);
  return (
    <Section title={t('stats.lastWeek')} trailing={formatWeekRange(week)}>
      <MemberEventsCard recap={recap} resetTime={context.profile.resetTime} />
    </Section>
  );
});

const AttendanceSection = observer(function AttendanceSection({ weeks }: WeeksProps): ReactElement {
  const { ownMember, view } = useAlliance();
  const context = useStatsContext();
  const events = weeks.flatMap((week) => listHeldEvents(context, week));
  const { ratio, recordedCount, heldCount } = getParticipation(events, [ownMember]);
  const starts = listStarterAttendance(view, ownMember.id).filter(({ match }) => weeks.includes(match.week));
  const { ratio: reliabilityRatio, playedCount, expectedCount } = getReliability(starts);
  return (
    <Section title={t('stats.recentWeeks', { count: weeks.length })}>
      <RowGroup>
        <ListRow
          title={t('stats.metrics.participation')}
          subtitle={
            heldCount > 0
              ? t('stats.recap.recordedEvents', { recordedCount, count: heldCount })
              : t('stats.me.noEvents')
          }
          leading={<IconTile {...METRIC_STYLES.participation} />}
          trailing={<Text variant="number">{formatPercent(ratio)}</Text>}
        />
        <ListRow
          title={t('stats.me.reliability')}
          subtitle={
            expectedCount > 0 ? t('stats.me.reliabilityDetail', { playedCount, expectedCount }) : t('stats.me.noStarts')
          }
          leading={<IconTile icon={ShieldCheck} color="shield" />}
          trailing={<Text variant="number">{formatPercent(reliabilityRatio)}</Text>}
        />
      </RowGroup>
    </Section>
  );
});
