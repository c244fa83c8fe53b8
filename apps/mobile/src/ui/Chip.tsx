import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, getTint, radii, spacing, type ColorName } from './theme.ts';

interface ChipProps {
  readonly label: string;
  readonly color?: ColorName;
  readonly icon?: LucideIcon;
  /** A dashed outline marks something that is absent, such as "No record". */
  readonly isDashed?: boolean;
}

export function Chip({ label, color = 'textSecondary', icon: Icon, isDashed }: ChipProps): ReactElement {
  return (
    <Row gap={spacing.tiny} style={[styles.chip, isDashed ? styles.dashed : { backgroundColor: getTint(color) }]}>
      {Icon && <Icon size={13} strokeWidth={2.4} color={colors[color]} />}
      <Text variant="chip" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 24, paddingHorizontal: 10, borderRadius: radii.pill },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textMuted },
});
