import type { RecordView } from '@alliance/core/records/recordStore';
import { getDaysBetween } from '@alliance/core/time/calendar';
import { findPreviousTurnDate } from '@alliance/core/train/fairness';
import { getTrainSettings, hasDeparted } from '@alliance/core/train/schedule';
import { trainDays, type TrainDay } from '@alliance/core/train/tables';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import TrainFront from 'lucide-react-native/icons/train-front';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatDate, formatEventTime } from '../../i18n/formatTime.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { Countdown } from '../shared/Countdown.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getSeatName } from './describeTrain.ts';
import { ConductorPicker } from './seatPickers.tsx';

export const DepartureCard = observer(function DepartureCard({ day }: { readonly day: TrainDay }): ReactElement {
  const { view, clock, profile } = useAlliance();
  const currentTime = clock.observeMinute();
  const isPast = hasDeparted(day, currentTime);
  const reminderLabel = t('train.reminder', { count: getTrainSettings(view).reminderMinutes });
  return (
    <HeroCard color="train">
      <Row justify="space-between" wraps>
        <Text variant="label" color="train">
          {isPast ? t('train.departed') : t('train.departsIn')}
        </Text>
        <PendingChip isPending={view.isPending(trainDays, day)}>
          {!isPast && <Chip icon={Bell} label={reminderLabel} />}
        </PendingChip>
      </Row>
      <Column gap={0}>
        {isPast ? <Text variant="title">{formatDate(day.date)}</Text> : <Countdown until={day.departsAt} />}
        <Text variant="caption" color="textSecondary">
          {formatEventTime(day.departsAt, currentTime, profile.resetTime)}
        </Text>
      </Column>
      <ConductorSeat day={day} isPast={isPast} />
    </HeroCard>
  );
});

function describeWait(view: RecordView, day: TrainDay): string {
  const previousDate = findPreviousTurnDate(view, day);
  if (previousDate === undefined) return t('train.conductor.firstTurn');
  return t('train.conductor.wait', { count: getDaysBetween(previousDate, day.date) });
}

function describeEmptySeat(isPast: boolean, isOfficer: boolean): string {
  if (isPast) return t('train.conductor.nonePastHint');
  return isOfficer ? t('train.conductor.noneOfficerHint') : t('train.conductor.noneHint');
}

const ConductorSeat = observer(function ConductorSeat({
  day,
  isPast,
}: {
  readonly day: TrainDay;
  readonly isPast: boolean;
}): ReactElement {
  const { view, isOfficer } = useAlliance();
  const [isPicking, setIsPicking] = useState(false);
  const name = day.conductorId === null ? null : getSeatName(view, day.conductorId);
  return (
    <Row gap={spacing.card}>
      {name === null ? <IconTile icon={TrainFront} color="train" size={40} /> : <Avatar name={name} size={40} />}
      <Column gap={2} fills>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name ?? t('train.conductor.none')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {name === null ? describeEmptySeat(isPast, isOfficer) : describeWait(view, day)}
        </Text>
      </Column>
      {isOfficer && (
        <Button
          label={name === null ? t('train.conductor.assign') : t('train.conductor.replace')}
          variant={name === null && !isPast ? 'primary' : 'secondary'}
          isSmall
          onPress={() => setIsPicking(true)}
        />
      )}
      {isOfficer && isPicking && <ConductorPicker day={day} onClose={() => setIsPicking(false)} />}
    </Row>
  );
});
