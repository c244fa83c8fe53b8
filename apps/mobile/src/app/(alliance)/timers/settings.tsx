import type { ReactElement } from 'react';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';
import { TimerSettingsScreen } from '../../../features/timers/TimerSettingsScreen.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <TimerSettingsScreen />
    </OfficersOnly>
  );
}
