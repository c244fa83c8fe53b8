import { pacts, type Pact } from '@alliance/core/pacts/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface PactProps {
  readonly pact: Pact;
}

/** Renders `screen` with the pact that the route's `pactId` names, for as long as it exists. */
export const PactRoute = observer(function PactRoute({
  screen: PactComponent,
}: {
  readonly screen: ComponentType<PactProps>;
}): ReactElement {
  const { pactId } = useLocalSearchParams<{ pactId: string }>();
  const pact = useAlliance().view.get(pacts, { id: pactId });
  if (!pact) return <NotFoundScreen title={t('pacts.pact.deletedTitle')} message={t('pacts.pact.deletedMessage')} />;
  return <PactComponent pact={pact} />;
});
