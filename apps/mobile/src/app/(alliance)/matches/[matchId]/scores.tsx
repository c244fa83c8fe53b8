import type { ReactElement } from 'react';
import { MatchScoresScreen } from '../../../../features/results/MatchScoresScreen.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return <MatchRoute screen={MatchScoresScreen} />;
}
