import type { ReactElement } from 'react';
import { MemberRoute } from '../../../../features/members/MemberRoute.tsx';
import { MergeScreen } from '../../../../features/members/merge/MergeScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MemberRoute screen={MergeScreen} />
    </OfficersOnly>
  );
}
