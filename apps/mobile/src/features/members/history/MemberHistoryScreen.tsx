import { POWER_BASES, type PowerBasis } from '@alliance/core/members/power';
import {
  listPowerReadings,
  listRosterEvents,
  type PowerReading,
  type RosterEvent,
} from '@alliance/core/members/rosterHistory';
import { getMemberSeries } from '@alliance/core/stats/weeklyValues';
import type { Timestamp } from '@alliance/core/time/timestamp';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalDay, formatRelativeDate, getLocalDate } from '../../../i18n/formatTime.ts';
import { SegmentedControl } from '../../../ui/choices.tsx';
import { StackHeader } from '../../../ui/headers.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { ScreenFrame } from '../../../ui/Screen.tsx';
import { SectionedList } from '../../../ui/SectionedList.tsx';
import { Text } from '../../../ui/Text.tsx';
import { ProGate } from '../../pro/ProGate.tsx';
import { formatSignedAmount } from '../../stats/formatStats.ts';
import { MetricChart } from '../../stats/MetricChart.tsx';
import { RecordedAmount } from '../../stats/RecordedAmount.tsx';
import { useStatsContext } from '../../stats/useStatsContext.ts';
import { WeeksGate } from '../../stats/WeeksGate.tsx';
import type { MemberProps } from '../MemberRoute.tsx';
import { describeRosterEvent, getRosterEventKey, getRosterEventStyle } from './rosterEventStyles.ts';
import { useHistoryWeeks } from './useHistoryWeeks.tsx';

export function MemberHistoryScreen({ member }: MemberProps): ReactElement {
  const header = <StackHeader title={t('members.history.title')} subtitle={member.name} />;
  return (
    <ProGate feature="rosterHistory" screenHeader={header}>
      <ScreenFrame header={header}>
        <MemberHistory member={member} />
      </ScreenFrame>
    </ProGate>
  );
}

const MemberHistory = observer(function MemberHistory({ member }: MemberProps): ReactElement {
  const context = useStatsContext();
  const { view, currentTime } = context;
  const { weeks, startDate, footer } = useHistoryWeeks();
  const [basis, setBasis] = useState<PowerBasis>('total');
  const metric = `${basis}Power` as const;
  const chart = (
    <>
      <SegmentedControl
        label={t('records.powerBasis')}
        options={POWER_BASES.map((value) => ({ value, label: t(`members.power.${value}`) }))}
        value={basis}
        onChange={setBasis}
      />
      <MetricChart
        key={`${metric}-${startDate}`}
        metric={metric}
        weeks={weeks}
        values={getMemberSeries(context, member, metric, weeks)}
      />
    </>
  );
  return (
    <WeeksGate weeks={weeks} isPadded>
      <SectionedList<RosterEvent | PowerReading>
        header={chart}
        sections={[
          { key: 'changes', title: t('members.history.changes'), items: listRosterEvents(view, [member], startDate) },
          {
            key: 'readings',
            title: t('members.history.readings'),
            items: listPowerReadings(view, member.id, basis, startDate),
          },
        ]}
        getKey={(item) => ('type' in item ? getRosterEventKey(item) : item.date)}
        renderItem={(item) =>
          'type' in item ? (
            <ListRow
              title={describeRosterEvent(item)}
              subtitle={formatLocalDay(item.occurredAt, currentTime)}
              leading={<IconTile {...getRosterEventStyle(item)} />}
            />
          ) : (
            <ReadingRow reading={item} currentTime={currentTime} />
          )
        }
        footer={footer}
      />
    </WeeksGate>
  );
});

function ReadingRow({
  reading,
  currentTime,
}: {
  readonly reading: PowerReading;
  readonly currentTime: Timestamp;
}): ReactElement {
  const { date, value, change } = reading;
  return (
    <ListRow
      title={formatRelativeDate(date, getLocalDate(currentTime))}
      trailing={
        <Column gap={0} align="flex-end">
          <RecordedAmount value={value} />
          {change !== null && (
            <Text variant="caption" color={change < 0 ? 'danger' : 'success'}>
              {formatSignedAmount(change)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
