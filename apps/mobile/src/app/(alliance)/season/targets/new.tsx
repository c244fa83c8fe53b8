import type { ReactElement } from 'react';
import { TargetFormScreen } from '../../../../features/season/TargetFormScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <TargetFormScreen />
    </OfficersOnly>
  );
}
