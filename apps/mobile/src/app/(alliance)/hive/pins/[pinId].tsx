import type { ReactElement } from 'react';
import { EditPinScreen } from '../../../../features/hive/PinFormScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <EditPinScreen />
    </OfficersOnly>
  );
}
