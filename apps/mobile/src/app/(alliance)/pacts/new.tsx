import type { ReactElement } from 'react';
import { PactFormScreen } from '../../../features/pacts/PactFormScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <PactFormScreen />
    </OfficersOnly>
  );
}
