import type { ReactElement } from 'react';
import { MemberRoute } from '../../../../../features/members/MemberRoute.tsx';
import { NewTimeOffScreen } from '../../../../../features/timeOff/TimeOffScreens.tsx';

export default function Route(): ReactElement {
  return <MemberRoute screen={NewTimeOffScreen} />;
}
