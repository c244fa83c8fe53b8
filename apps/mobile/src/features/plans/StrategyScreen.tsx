import { getLineup, hasAssignments } from '@alliance/core/plans/lineup';
import { applyStrategy } from '@alliance/core/plans/planCommands';
import { proposeAssignments } from '@alliance/core/plans/proposeAssignments';
import { listStrategyIds, resolveStrategyId, type StrategyId } from '@alliance/core/plans/strategies';
import { savedPlans } from '@alliance/core/plans/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { FactionControl } from './FactionControl.tsx';
import { ProposalScreen } from './ProposalScreen.tsx';

export const StrategyScreen = observer(function StrategyScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const storedLineup = getLineup(alliance.view, match);
  const { faction } = storedLineup;
  const [chosenId, setChosenId] = useState<StrategyId | null>(storedLineup.strategyId);
  const strategyId = resolveStrategyId(match.type, faction, chosenId);
  const assignments = proposeAssignments(strategyId, faction, storedLineup.starters);
  const hasSavedPlans = alliance.view.listBy(savedPlans, 'stormType', match.type).length > 0;

  return (
    <ProposalScreen
      title={t('plans.strategy.proposalTitle')}
      action={
        hasSavedPlans && (
          <IconButton
            icon={Bookmark}
            label={t('plans.saved.reuse')}
            onPress={() => router.push(`/matches/${match.id}/saved-plans`)}
          />
        )
      }
      match={match}
      lineup={getLineup(alliance.view, match, assignments)}
      onConfirm={() => alliance.submit(applyStrategy, { matchId: match.id, strategyId, assignments })}
    >
      <FactionControl matchId={match.id} lineup={storedLineup} isEditable />
      <Card style={{ gap: spacing.small, paddingTop: spacing.card }}>
        <ChoiceChips
          label={t('plans.strategy.title')}
          options={listStrategyIds(match.type, faction).map((id) => ({
            value: id,
            label: t(`plans.strategies.${id}.name`),
          }))}
          value={strategyId}
          onChange={setChosenId}
        />
        <Text variant="caption" color="textSecondary">
          {t(`plans.strategies.${strategyId}.explanation`)}
        </Text>
        {hasAssignments(storedLineup) && (
          <Text variant="caption" color="accent">
            {t('plans.strategy.replaces')}
          </Text>
        )}
      </Card>
    </ProposalScreen>
  );
});
