import type { ReactElement } from 'react';
import { ProposalScreen } from '../../../../features/roster/ProposalScreen.tsx';
import { OfficersOnly } from '../../../../features/shared/OfficersOnly.tsx';
import { MatchRoute } from '../../../../features/storms/MatchRoute.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchRoute screen={ProposalScreen} />
    </OfficersOnly>
  );
}
