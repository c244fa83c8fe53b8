import type { ReactElement } from 'react';
import { SeasonStartScreen } from '../../../features/season/SeasonStartScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <SeasonStartScreen />
    </OfficersOnly>
  );
}
