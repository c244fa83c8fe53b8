import type { ReactElement } from 'react';
import { AddMemberScreen } from '../../../features/members/AddMemberScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <AddMemberScreen />
    </OfficersOnly>
  );
}
