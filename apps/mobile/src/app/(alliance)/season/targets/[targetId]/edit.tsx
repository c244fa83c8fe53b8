import type { ReactElement } from 'react';
import { TargetFormScreen } from '../../../../../features/season/TargetFormScreen.tsx';
import { TargetRoute } from '../../../../../features/season/TargetRoute.tsx';
import { OfficersOnly } from '../../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <TargetRoute screen={TargetFormScreen} />
    </OfficersOnly>
  );
}
