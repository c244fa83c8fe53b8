import { territoryTargets, type TerritoryTarget } from '@alliance/core/season/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface TargetProps {
  readonly target: TerritoryTarget;
}

/** Renders `screen` with the target that the route's `targetId` names, for as long as it exists. */
export const TargetRoute = observer(function TargetRoute({
  screen: TargetComponent,
}: {
  readonly screen: ComponentType<TargetProps>;
}): ReactElement {
  const { targetId } = useLocalSearchParams<{ targetId: string }>();
  const target = useAlliance().view.get(territoryTargets, { id: targetId });
  if (!target)
    return <NotFoundScreen title={t('season.territory.deletedTitle')} message={t('season.territory.deletedMessage')} />;
  return <TargetComponent target={target} />;
});
