import type { ReactElement } from 'react';
import { ExportScreen } from '../../features/exports/ExportScreen.tsx';
import { OfficersOnly } from '../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ExportScreen />
    </OfficersOnly>
  );
}
