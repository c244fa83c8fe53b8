import type { ReactElement } from 'react';
import { ScheduledEventFormScreen } from '../../../../features/scheduledEvents/ScheduledEventFormScreen.tsx';
import { ScheduledEventRoute } from '../../../../features/scheduledEvents/ScheduledEventRoute.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ScheduledEventRoute screen={ScheduledEventFormScreen} />
    </OfficersOnly>
  );
}
