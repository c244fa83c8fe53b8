import type { ReactElement } from 'react';
import { AllianceTimeOffScreen } from '../../features/timeOff/TimeOffScreens.tsx';

export default function Route(): ReactElement {
  return <AllianceTimeOffScreen />;
}
