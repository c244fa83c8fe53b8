import type { ReactElement } from 'react';
import { EditObjectiveScreen } from '../../../../features/season/ObjectiveFormScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <EditObjectiveScreen />
    </OfficersOnly>
  );
}
