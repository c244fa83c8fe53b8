import type { ReactElement } from 'react';
import { EditMatchScreen } from '../../../../features/storms/EditMatchScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchRoute screen={EditMatchScreen} />
    </OfficersOnly>
  );
}
