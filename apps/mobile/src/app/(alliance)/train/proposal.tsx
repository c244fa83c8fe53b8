import type { ReactElement } from 'react';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';
import { ProposalScreen } from '../../../features/train/ProposalScreen.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <ProposalScreen />
    </OfficersOnly>
  );
}
