import type { ReactElement } from 'react';
import { PactsScreen } from '../../../features/pacts/PactsScreen.tsx';

export default function Route(): ReactElement {
  return <PactsScreen />;
}
