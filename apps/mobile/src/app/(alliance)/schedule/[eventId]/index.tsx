import type { ReactElement } from 'react';
import { ScheduledEventRoute } from '../../../../features/scheduledEvents/ScheduledEventRoute.tsx';
import { ScheduledEventScreen } from '../../../../features/scheduledEvents/ScheduledEventScreen.tsx';

export default function Route(): ReactElement {
  return <ScheduledEventRoute screen={ScheduledEventScreen} />;
}
