import type { ReactElement } from 'react';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';
import { NewMatchScreen } from '../../../features/storms/NewMatchScreen.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <NewMatchScreen />
    </OfficersOnly>
  );
}
