import type { ReactElement } from 'react';
import { SharePlanScreen } from '../../../../features/plans/SharePlanScreen.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return <MatchRoute screen={SharePlanScreen} />;
}
