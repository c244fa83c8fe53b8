import type { ReactElement } from 'react';
import { PactRoute } from '../../../../features/pacts/PactRoute.tsx';
import { PactScreen } from '../../../../features/pacts/PactScreen.tsx';

export default function Route(): ReactElement {
  return <PactRoute screen={PactScreen} />;
}
