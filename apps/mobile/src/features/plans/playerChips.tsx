import type { PlannedStarter } from '@alliance/core/plans/lineup';
import { t } from 'i18next';
import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export function ChipGroup({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

interface PlayerChipProps {
  readonly starter: PlannedStarter;
  readonly hasWithdrawn?: boolean;
  /** Omit it for a chip that cannot be tapped. */
  readonly onRemove?: () => void;
}

export function PlayerChip({ starter, hasWithdrawn, onRemove }: PlayerChipProps): ReactElement {
  const { name } = starter.member;
  const chip = (
    <Row gap={6} style={[styles.chip, styles.playerChip]}>
      <Avatar name={name} size={28} />
      <Text variant="captionStrong" color={hasWithdrawn ? 'danger' : 'textPrimary'} style={styles.name}>
        {hasWithdrawn ? t('plans.post.withdrawn', { name }) : name}
      </Text>
      {starter.isJudicator && <Gavel aria-label={t('plans.judicators.one')} size={14} color={colors.accent} />}
      {onRemove && <X size={14} color={colors.textMuted} />}
    </Row>
  );
  if (!onRemove) return <View style={styles.target}>{chip}</View>;
  return (
    <Touchable aria-label={t('plans.post.removePlayer', { name })} onPress={onRemove} style={styles.target}>
      {chip}
    </Touchable>
  );
}

interface AddChipProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly onPress: () => void;
}

export function AddChip({ label, accessibilityLabel, onPress }: AddChipProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      <Row gap={6} style={[styles.chip, styles.addChip]}>
        <Plus size={15} color={colors.textSecondary} />
        <Text variant="captionStrong" style={styles.name}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 36, paddingRight: spacing.card, borderRadius: radii.pill },
  playerChip: { paddingLeft: spacing.tiny, backgroundColor: colors.surfaceRaised },
  addChip: { paddingLeft: 10, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
  name: { flexShrink: 1 },
});
