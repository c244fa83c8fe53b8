import type { ReactElement } from 'react';
import { ReusePlanScreen } from '../../../../../features/plans/ReusePlanScreen.tsx';
import { OfficersOnly } from '../../../../../features/shared/OfficersOnly.tsx';
import { MatchRoute } from '../../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchRoute screen={ReusePlanScreen} />
    </OfficersOnly>
  );
}
