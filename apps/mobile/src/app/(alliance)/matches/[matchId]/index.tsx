import type { ReactElement } from 'react';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';
import { MatchScreen } from '../../../../features/storms/MatchScreen.tsx';

export default function Route(): ReactElement {
  return <MatchRoute screen={MatchScreen} />;
}
