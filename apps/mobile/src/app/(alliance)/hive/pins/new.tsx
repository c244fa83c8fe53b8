import type { ReactElement } from 'react';
import { PinFormScreen } from '../../../../features/hive/PinFormScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <PinFormScreen />
    </OfficersOnly>
  );
}
