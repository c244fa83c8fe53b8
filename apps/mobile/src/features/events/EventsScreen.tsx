import { listEnabledStorms } from '@alliance/core/storms/schedule';
import { router } from 'expo-router';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Swords from 'lucide-react-native/icons/swords';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { useDialogs, type MenuItem } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { TabHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { listExerciseItems, listExerciseMenuItems } from '../exercises/exerciseEventItems.tsx';
import { NoExercises } from '../exercises/NoExercises.tsx';
import { createScheduleMenuItem, listScheduledEventItems } from '../scheduledEvents/scheduledEventItems.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { createEventSections, type EventCategory, type EventItem } from './eventItems.ts';
import { listMatchItems } from './matchEventItems.tsx';

const EVENT_SOURCES: readonly ((alliance: AllianceStore) => EventItem[])[] = [
  listMatchItems,
  listExerciseItems,
  listScheduledEventItems,
];

function listMatchMenuItems({ profile }: AllianceStore): MenuItem[] {
  const stormItems = listEnabledStorms(profile).map((type) => ({
    label: t(`storms.types.${type}`),
    detail: t('events.scheduleStorm'),
    icon: Swords,
    onPress: () => router.push(`/matches/new?type=${type}`),
  }));
  const automaticItem = {
    label: t('matchTemplates.title'),
    detail: t('matchTemplates.menuDetail'),
    icon: Repeat,
    onPress: () => router.push('/matches/automatic'),
  };
  return [...stormItems, automaticItem];
}

export const EventsScreen = observer(function EventsScreen(): ReactElement {
  const alliance = useAlliance();
  const { profile, isOfficer } = alliance;
  const { showMenu } = useDialogs();
  const [filter, setFilter] = useState<EventCategory | 'all'>('all');
  const filters: (EventCategory | 'all')[] = ['all', ...listEnabledStorms(profile), 'exercise'];
  const items = EVENT_SOURCES.flatMap((listItems) => listItems(alliance)).filter(
    ({ category }) => filter === 'all' || category === filter,
  );
  const openAddMenu = (): void =>
    showMenu({
      title: t('events.add'),
      items: [...listMatchMenuItems(alliance), createScheduleMenuItem(), ...listExerciseMenuItems()],
    });

  const header = (
    <>
      <TabHeader
        title={t('events.title')}
        actions={
          isOfficer && <IconButton icon={Plus} label={t('events.add')} variant="primary" onPress={openAddMenu} />
        }
      />
      <SegmentedControl
        label={t('events.filter')}
        options={filters.map((value) => ({ value, label: t(`events.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={Swords}
      title={t('events.empty.title')}
      message={isOfficer ? t('events.empty.officerMessage') : t('events.empty.memberMessage')}
    >
      {isOfficer && <Button label={t('events.scheduleStorm')} onPress={openAddMenu} />}
    </EmptyState>
  );
  return (
    <ScreenFrame header={header}>
      <SectionedList
        sections={createEventSections(items, alliance.clock.observeMinute(), profile.resetTime)}
        getKey={(item) => item.key}
        renderItem={(item) => item.element}
        empty={filter === 'exercise' ? <NoExercises /> : emptyState}
      />
    </ScreenFrame>
  );
});
