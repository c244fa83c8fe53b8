import { hasAssignments, type Lineup } from '@alliance/core/plans/lineup';
import { FACTIONS, type Faction } from '@alliance/core/plans/maps';
import { setFaction } from '@alliance/core/plans/planCommands';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gavel from 'lucide-react-native/icons/gavel';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

const FACTION_ICONS = { rulebringers: Gavel, dawnbreakers: Sunrise, unknown: CircleQuestionMark };

interface FactionControlProps {
  readonly matchId: string;
  readonly lineup: Lineup;
  readonly isEditable: boolean;
}

/** Renders nothing for Desert Storm, which has no factions. */
export function FactionControl({ matchId, lineup, isEditable }: FactionControlProps): ReactElement | null {
  const alliance = useAlliance();
  const { confirm, showMenu } = useDialogs();
  if (lineup.stormType !== 'canyon') return null;
  const factionKey = lineup.faction ?? 'unknown';

  async function changeFaction(faction: Faction | null): Promise<void> {
    if (faction === lineup.faction) return;
    if (lineup.faction !== null && hasAssignments(lineup)) {
      const isConfirmed = await confirm({
        title: t('plans.faction.changeTitle'),
        message: t('plans.faction.changeMessage', { faction: t(`plans.faction.${lineup.faction}`) }),
        confirmLabel: t('plans.faction.change'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await alliance.submit(setFaction, { matchId, faction });
  }

  function openMenu(): void {
    showMenu({
      title: t('plans.faction.label'),
      items: [...FACTIONS, null].map((faction) => ({
        label: t(`plans.faction.${faction ?? 'unknown'}`),
        icon: FACTION_ICONS[faction ?? 'unknown'],
        onPress: () => changeFaction(faction),
      })),
    });
  }

  return (
    <RowGroup>
      <ListRow
        title={t('plans.faction.label')}
        leading={<IconTile icon={FACTION_ICONS[factionKey]} color="canyon" />}
        trailing={
          <Row gap={4}>
            <Text color="textSecondary">{t(`plans.faction.${factionKey}`)}</Text>
            {isEditable && <ChevronDown size={18} color={colors.textMuted} />}
          </Row>
        }
        onPress={isEditable ? openMenu : undefined}
      />
    </RowGroup>
  );
}
