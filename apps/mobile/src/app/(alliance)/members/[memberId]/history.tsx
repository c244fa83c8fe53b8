import type { ReactElement } from 'react';
import { MemberHistoryScreen } from '../../../../features/members/history/MemberHistoryScreen.tsx';
import { MemberRoute } from '../../../../features/members/MemberRoute.tsx';

export default function Route(): ReactElement {
  return <MemberRoute screen={MemberHistoryScreen} />;
}
