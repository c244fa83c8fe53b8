import type { ReactElement } from 'react';
import { JoinRequestScreen } from '../../../features/alliance/JoinRequestScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <JoinRequestScreen />
    </OfficersOnly>
  );
}
