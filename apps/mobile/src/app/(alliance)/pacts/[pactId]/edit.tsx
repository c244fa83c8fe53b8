import type { ReactElement } from 'react';
import { PactFormScreen } from '../../../../features/pacts/PactFormScreen.tsx';
import { PactRoute } from '../../../../features/pacts/PactRoute.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <PactRoute screen={PactFormScreen} />
    </OfficersOnly>
  );
}
