import type { ReactElement } from 'react';
import { ActivityLogScreen } from '../../features/activity/ActivityLogScreen.tsx';
import { OfficersOnly } from '../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ActivityLogScreen />
    </OfficersOnly>
  );
}
