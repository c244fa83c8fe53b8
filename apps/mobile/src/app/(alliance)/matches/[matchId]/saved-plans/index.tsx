import type { ReactElement } from 'react';
import { SavedPlansScreen } from '../../../../../features/plans/SavedPlansScreen.tsx';
import { OfficersOnly } from '../../../../../features/shared/OfficersOnly.tsx';
import { MatchRoute } from '../../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchRoute screen={SavedPlansScreen} />
    </OfficersOnly>
  );
}
