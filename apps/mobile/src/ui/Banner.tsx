import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, getTint, radii, spacing, type ColorName } from './theme.ts';

interface BannerProps {
  readonly icon: LucideIcon;
  readonly message: string;
  /** Omit it for neutral information. */
  readonly color?: ColorName;
  /** A small button. */
  readonly action?: ReactNode;
}

export function Banner({ icon: Icon, message, color, action }: BannerProps): ReactElement {
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: color ? getTint(color) : colors.surfaceRaised }]}>
      <Icon size={18} color={colors[color ?? 'textSecondary']} />
      <Text variant="caption" color={color ? 'textPrimary' : 'textSecondary'} aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: 2, borderRadius: radii.field },
  message: { flex: 1, paddingVertical: spacing.small },
});
