import { acceptsScan, PeriodKindSchema, ScanTargetSchema } from '@alliance/core/scans/target';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import { findTargetMatch, getTargetTitle } from './scanKinds.ts';
import { ScanScreen } from './ScanScreen.tsx';
import { ScanStartScreen } from './ScanStartScreen.tsx';
import { getCurrentTarget } from './scanTargets.ts';

/** The link's parameters are a `ScanTarget`, whose period is optional. A link without a kind asks for one. */
export const ScanRoute = observer(function ScanRoute(): ReactElement {
  const alliance = useAlliance();
  const { view, clock } = alliance;
  const parameters = useLocalSearchParams();
  if (parameters.kind === undefined) return <ScanStartScreen />;
  const defaults = v.is(PeriodKindSchema, parameters.kind) ? getCurrentTarget(alliance, parameters.kind) : {};
  const parsedTarget = v.safeParse(ScanTargetSchema, { ...defaults, ...parameters });
  if (!parsedTarget.success) return <NotFoundScreen />;
  const target = parsedTarget.output;
  const title = getTargetTitle(view, target);
  if (title === undefined) return <NotFoundScreen />;

  const match = findTargetMatch(view, target);
  const matchKind = 'eventId' in target && target.kind !== 'exercise' ? target.kind : null;
  if (match && matchKind && !acceptsScan(match, matchKind, clock.observeMinute())) {
    return (
      <Screen header={<StackHeader title={t('scans.title')} subtitle={title} />}>
        <EmptyState icon={Lock} title={t('scans.pick.unavailable')} message={t('scans.pick.unavailableHint')} />
      </Screen>
    );
  }
  return <ScanScreen key={JSON.stringify(parameters)} initialTarget={target} title={title} match={match} />;
});
