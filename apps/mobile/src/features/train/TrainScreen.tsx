import { getWeekStart } from '@alliance/core/time/calendar';
import { isVoteOpen } from '@alliance/core/train/schedule';
import { getNextTrainDay, getTrainDay } from '@alliance/core/train/trainQueries';
import { router } from 'expo-router';
import { t } from 'i18next';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Settings from 'lucide-react-native/icons/settings';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalTime } from '../../i18n/formatTime.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { DepartureCard } from './DepartureCard.tsx';
import { useDateParameter } from './useDateParameter.ts';
import { VipSeat } from './VipSeat.tsx';
import { VoteSection } from './VoteSection.tsx';
import { WeekStrip } from './WeekStrip.tsx';

export const TrainScreen = observer(function TrainScreen(): ReactElement {
  const { view, clock, isOfficer } = useAlliance();
  const currentTime = clock.observeMinute();
  const day = getTrainDay(view, useDateParameter());
  const isVoting = isVoteOpen(day, currentTime);

  const header = (
    <StackHeader
      title={t('train.title')}
      subtitle={t('train.departsDaily', { time: formatLocalTime(getNextTrainDay(view, currentTime).departsAt) })}
      action={
        isOfficer && (
          <IconButton
            icon={Settings}
            label={t('train.settings.title')}
            onPress={() => router.push('/train/settings')}
          />
        )
      }
    />
  );
  const proposeButton = isOfficer && (
    <Button
      label={t('train.proposal.open')}
      icon={WandSparkles}
      variant="secondary"
      onPress={() => router.push(`/train/proposal?date=${getWeekStart(day.date)}`)}
    />
  );
  return (
    <Screen header={header} footer={proposeButton}>
      <WeekStrip selectedDate={day.date} onSelect={(date) => router.setParams({ date })} />
      <DepartureCard day={day} />
      {!isVoting && <VipSeat day={day} />}
      <VoteSection day={day} />
      {isVoting && <VipSeat day={day} />}
      <RowGroup>
        <ListRow
          title={t('train.history.open')}
          subtitle={t('train.history.openHint')}
          leading={<IconTile icon={ListOrdered} color="textSecondary" />}
          onPress={() => router.push('/train/turns')}
        />
      </RowGroup>
    </Screen>
  );
});
