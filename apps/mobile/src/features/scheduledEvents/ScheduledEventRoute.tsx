import { scheduledEvents, type ScheduledEvent } from '@alliance/core/scheduledEvents/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface ScheduledEventProps {
  readonly event: ScheduledEvent;
}

/** Renders `screen` with the event that the route's `eventId` names, for as long as it exists. */
export const ScheduledEventRoute = observer(function ScheduledEventRoute({
  screen: ScheduledEventComponent,
}: {
  readonly screen: ComponentType<ScheduledEventProps>;
}): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useAlliance().view.get(scheduledEvents, { id: eventId });
  if (!event)
    return <NotFoundScreen title={t('scheduledEvents.deletedTitle')} message={t('scheduledEvents.deletedMessage')} />;
  return <ScheduledEventComponent event={event} />;
});
