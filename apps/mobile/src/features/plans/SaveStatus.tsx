import { battlePlans, planAssignments } from '@alliance/core/plans/tables';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { useAlliance } from '../shell/contexts.ts';

export const SaveStatus = observer(function SaveStatus({ matchId }: { readonly matchId: string }): ReactElement {
  const { view, isOffline } = useAlliance();
  const isPending =
    view.isPending(battlePlans, { matchId }) ||
    view.hasPendingChange(planAssignments, (fields) => fields.matchId === matchId);
  if (!isPending) return <Chip label={t('common.saved')} icon={Check} color="success" />;
  if (isOffline) return <Chip label={t('common.pending')} icon={CloudOff} color="accent" />;
  return <Chip label={t('plans.map.saving')} icon={RefreshCw} />;
});
