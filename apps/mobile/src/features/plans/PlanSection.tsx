import { hasAssignments, type Lineup } from '@alliance/core/plans/lineup';
import { clearAssignments } from '@alliance/core/plans/planCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eraser from 'lucide-react-native/icons/eraser';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { useAlliance } from '../shell/contexts.ts';

interface PlanSectionProps {
  readonly match: StormMatch;
  readonly lineup: Lineup;
  readonly isEditable: boolean;
}

/** The strategy, and the actions on the plan as a whole. */
export const PlanSection = observer(function PlanSection({
  match,
  lineup,
  isEditable,
}: PlanSectionProps): ReactElement | null {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { strategyId } = lineup;
  if (!alliance.isOfficer && !strategyId) return null;

  async function clearMap(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('plans.map.clearTitle'),
      message: t('plans.map.clearMessage'),
      confirmLabel: t('plans.map.clear'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(clearAssignments, { matchId: match.id });
  }

  return (
    <Section title={t('plans.map.plan')}>
      <RowGroup>
        {(isEditable || strategyId) && (
          <ListRow
            title={t(strategyId ? `plans.strategies.${strategyId}.name` : 'plans.strategy.title')}
            subtitle={t(strategyId ? `plans.strategies.${strategyId}.explanation` : 'plans.map.noStrategy')}
            leading={<IconTile icon={Route} color={match.type} />}
            onPress={isEditable ? () => router.push(`/matches/${match.id}/strategy`) : undefined}
          />
        )}
        {alliance.isOfficer && (
          <ListRow
            title={t('plans.saved.title')}
            subtitle={t('plans.saved.hint')}
            leading={<IconTile icon={Bookmark} color={match.type} />}
            onPress={() => router.push(`/matches/${match.id}/saved-plans`)}
          />
        )}
        {isEditable && hasAssignments(lineup) && (
          <ListRow
            title={t('plans.map.clear')}
            titleColor="danger"
            leading={<IconTile icon={Eraser} color="danger" />}
            onPress={() => void clearMap()}
          />
        )}
      </RowGroup>
    </Section>
  );
});
