import type { ReactElement } from 'react';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';
import { TrainSettingsScreen } from '../../../features/train/TrainSettingsScreen.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <TrainSettingsScreen />
    </OfficersOnly>
  );
}
