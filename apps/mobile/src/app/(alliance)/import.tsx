import type { ReactElement } from 'react';
import { ImportScreen } from '../../features/imports/ImportScreen.tsx';
import { OfficersOnly } from '../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ImportScreen />
    </OfficersOnly>
  );
}
