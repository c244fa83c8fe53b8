import type { ReactElement } from 'react';
import { MatchTemplatesScreen } from '../../../features/matchTemplates/MatchTemplatesScreen.tsx';
import { OfficersOnly } from '../../../features/shared/OfficersOnly.tsx';

export default function Route(): ReactElement {
  return (
    <OfficersOnly>
      <MatchTemplatesScreen />
    </OfficersOnly>
  );
}
