import type { ReactElement } from 'react';
import { AttendanceScreen } from '../../../../features/results/AttendanceScreen.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return <MatchRoute screen={AttendanceScreen} />;
}
