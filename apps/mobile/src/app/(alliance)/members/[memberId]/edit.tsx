import type { ReactElement } from 'react';
import { EditableMemberRoute } from '../../../../features/members/EditableMemberRoute.tsx';
import { EditMemberScreen } from '../../../../features/members/EditMemberScreen.tsx';

export default function Route(): ReactElement {
  return <EditableMemberRoute screen={EditMemberScreen} />;
}
