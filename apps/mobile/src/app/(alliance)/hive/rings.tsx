import type { ReactElement } from 'react';
import { RingLayoutScreen } from '../../../features/hive/RingLayoutScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <RingLayoutScreen />
    </OfficersOnly>
  );
}
