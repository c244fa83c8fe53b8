import type { ReactElement } from 'react';
import { ObjectiveFormScreen } from '../../../../features/season/ObjectiveFormScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ObjectiveFormScreen />
    </OfficersOnly>
  );
}
