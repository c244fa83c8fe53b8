import type { ReactElement } from 'react';
import { ScheduledEventFormScreen } from '../../../features/scheduledEvents/ScheduledEventFormScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ScheduledEventFormScreen />
    </OfficersOnly>
  );
}
