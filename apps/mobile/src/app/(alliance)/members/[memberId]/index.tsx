import type { ReactElement } from 'react';
import { MemberRoute } from '../../../../features/members/MemberRoute.tsx';
import { ProfileScreen } from '../../../../features/members/profile/ProfileScreen.tsx';

export default function Route(): ReactElement {
  return <MemberRoute screen={ProfileScreen} />;
}
