import type { ReactElement } from 'react';
import { MemberRoute } from '../../../../features/members/MemberRoute.tsx';
import { NoteScreen } from '../../../../features/members/NoteScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MemberRoute screen={NoteScreen} />
    </OfficersOnly>
  );
}
