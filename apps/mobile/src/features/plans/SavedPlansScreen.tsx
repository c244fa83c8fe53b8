import { getLineup, hasAssignments } from '@alliance/core/plans/lineup';
import type { Faction } from '@alliance/core/plans/maps';
import { deleteSavedPlan } from '@alliance/core/plans/savedPlanCommands';
import { suitsFaction } from '@alliance/core/plans/strategies';
import { savedPlans, type SavedPlan } from '@alliance/core/plans/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import orderBy from 'lodash/orderBy.js';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDate } from '../../i18n/formatTime.ts';
import { IconButton } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { SavePlanForm } from './SavePlanForm.tsx';

export const SavedPlansScreen = observer(function SavedPlansScreen({ match }: MatchProps): ReactElement {
  const { view } = useAlliance();
  const lineup = getLineup(view, match);
  const plans = orderBy(view.listBy(savedPlans, 'stormType', match.type), 'savedAt', 'desc');
  return (
    <Screen header={<StackHeader title={t('plans.saved.title')} subtitle={getMatchTitle(match)} />}>
      {hasAssignments(lineup) && <SavePlanForm matchId={match.id} />}
      {plans.length > 0 ? (
        <Section title={t('plans.saved.reuse')} trailing={plans.length}>
          <RowGroup>
            {plans.map((plan) => (
              <SavedPlanRow key={plan.id} plan={plan} matchId={match.id} faction={lineup.faction} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon={Bookmark}
          color={match.type}
          title={t('plans.saved.emptyTitle')}
          message={t('plans.saved.emptyMessage', { storm: t(`storms.types.${match.type}`) })}
        />
      )}
    </Screen>
  );
});

interface SavedPlanRowProps {
  readonly plan: SavedPlan;
  readonly matchId: string;
  readonly faction: Faction | null;
}

const SavedPlanRow = observer(function SavedPlanRow({ plan, matchId, faction }: SavedPlanRowProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { id, name, strategyId } = plan;
  const isSuitable = suitsFaction(plan.faction, faction);
  const strategyName = t(strategyId ? `plans.strategies.${strategyId}.name` : 'plans.saved.custom');

  async function deletePlan(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('plans.saved.deleteTitle', { name }),
      message: t('plans.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(deleteSavedPlan, { planId: id });
  }

  return (
    <ListRow
      title={name}
      subtitle={
        isSuitable
          ? `${strategyName} · ${formatLocalDate(plan.savedAt)}`
          : t('plans.saved.needsFaction', { faction: t(`plans.faction.${plan.faction ?? 'unknown'}`) })
      }
      leading={<IconTile icon={Bookmark} color={isSuitable ? plan.stormType : 'textMuted'} />}
      trailing={<PendingChip isPending={alliance.view.isPending(savedPlans, plan)} />}
      action={
        <IconButton icon={Trash} label={t('plans.saved.deletePlan', { name })} onPress={() => void deletePlan()} />
      }
      onPress={isSuitable ? () => router.push(`/matches/${matchId}/saved-plans/${id}`) : undefined}
    />
  );
});
