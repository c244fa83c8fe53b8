import type { ReactElement } from 'react';
import { AliasesScreen } from '../../../../features/members/AliasesScreen.tsx';
import { EditableMemberRoute } from '../../../../features/members/EditableMemberRoute.tsx';

export default function Route(): ReactElement {
  return <EditableMemberRoute screen={AliasesScreen} />;
}
