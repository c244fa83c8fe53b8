import type { ReactElement } from 'react';
import { EditableMemberRoute } from '../../../../features/members/EditableMemberRoute.tsx';
import { PowerScreen } from '../../../../features/members/PowerScreen.tsx';

export default function Route(): ReactElement {
  return <EditableMemberRoute screen={PowerScreen} />;
}
