import type { ReactElement } from 'react';
import { StrategyScreen } from '../../../../features/plans/StrategyScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchRoute screen={StrategyScreen} />
    </OfficersOnly>
  );
}
