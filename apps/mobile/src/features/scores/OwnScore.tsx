import type { EventRanking } from '@alliance/core/scores/eventRanking';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { getTint, radii, spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

interface OwnScoreProps {
  readonly ranking: EventRanking;
  readonly formatValue: (value: number) => string;
}

/** The player's own position in `ranking`, for use inside a `HeroCard`. */
export const OwnScore = observer(function OwnScore({ ranking, formatValue }: OwnScoreProps): ReactElement | null {
  const { memberId } = useAlliance().actor;
  const ownEntry = ranking.entries.find(({ member }) => member.id === memberId);
  if (!ownEntry) return null;
  return (
    <Row justify="space-between" wraps accessible style={styles.inset}>
      <Text variant="bodyStrong">
        {t('scores.ownPosition', { position: ownEntry.position, rowCount: ranking.entries.length })}
      </Text>
      <Text variant="number">{formatValue(ownEntry.value)}</Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  inset: {
    marginTop: spacing.tiny,
    paddingHorizontal: 14,
    paddingVertical: spacing.card,
    borderRadius: radii.field,
    backgroundColor: getTint('background', 0.6),
  },
});
