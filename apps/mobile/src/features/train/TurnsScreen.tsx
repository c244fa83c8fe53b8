import { listConductorQueue } from '@alliance/core/train/fairness';
import { getVipId } from '@alliance/core/train/schedule';
import type { TrainDay } from '@alliance/core/train/tables';
import { getTrainDate, listDepartedTrainDays } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import TrainFront from 'lucide-react-native/icons/train-front';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatRelativeDate } from '../../i18n/formatTime.ts';
import { Chip } from '../../ui/Chip.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Row } from '../../ui/layout.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { describeStanding, getSeatName } from './describeTrain.ts';

const TABS = ['queue', 'past'] as const;

export function TurnsScreen(): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>('queue');
  const options = TABS.map((value) => ({ value, label: t(`train.history.${value}`) }));
  const header = (
    <>
      <StackHeader title={t('train.history.title')} />
      <SegmentedControl label={t('train.history.title')} options={options} value={tab} onChange={setTab} />
    </>
  );
  return <ScreenFrame header={header}>{tab === 'queue' ? <ConductorQueue /> : <PastTrains />}</ScreenFrame>;
}

const ConductorQueue = observer(function ConductorQueue(): ReactElement {
  const { view, clock, actor } = useAlliance();
  const today = getTrainDate(view, clock.observeMinute());
  return (
    <SectionedList
      sections={[{ key: 'queue', items: listConductorQueue(view) }]}
      getKey={({ member }) => member.id}
      renderItem={(standing, index) => (
        <MemberRow
          member={standing.member}
          subtitle={describeStanding(standing, today)}
          trailing={
            <Row>
              {standing.member.id === actor.memberId && <Chip label={t('common.you')} color="accent" />}
              <Text variant="number" color="textSecondary">
                {index + 1}
              </Text>
            </Row>
          }
        />
      )}
    />
  );
});

const PastTrains = observer(function PastTrains(): ReactElement {
  const { view, clock } = useAlliance();
  return (
    <SectionedList
      sections={[{ key: 'past', items: listDepartedTrainDays(view, clock.observeMinute()) }]}
      getKey={(day) => day.date}
      renderItem={(day) => <PastTrainRow day={day} />}
      empty={
        <EmptyState
          icon={TrainFront}
          color="train"
          title={t('train.history.emptyTitle')}
          message={t('train.history.emptyMessage')}
        />
      }
    />
  );
});

const PastTrainRow = observer(function PastTrainRow({ day }: { readonly day: TrainDay }): ReactElement {
  const { view, clock } = useAlliance();
  const currentTime = clock.observeMinute();
  const vipId = getVipId(day, currentTime);
  const date = formatRelativeDate(day.date, getTrainDate(view, currentTime));
  return (
    <MemberRow
      member={{ name: day.conductorId === null ? t('train.conductor.none') : getSeatName(view, day.conductorId) }}
      subtitle={vipId === null ? date : t('train.history.withVip', { date, name: getSeatName(view, vipId) })}
    />
  );
});
