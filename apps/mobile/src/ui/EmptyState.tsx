import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { getTint, radii, spacing, type ColorName } from './theme.ts';

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** A button. */
  readonly children?: ReactNode;
}

/** Fills a screen that is empty, locked or has failed. */
export function EmptyState({ icon, color = 'accent', title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap={spacing.small} style={styles.container}>
      <View style={[styles.ring, styles.outerRing, { borderColor: getTint(color, 0.12) }]}>
        <View style={[styles.ring, { borderColor: getTint(color, 0.2) }]}>
          <IconTile icon={icon} color={color} size={72} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.large,
  },
  ring: { padding: spacing.screen, borderWidth: 1, borderRadius: radii.pill },
  outerRing: { marginBottom: spacing.card },
  actions: { marginTop: spacing.card, minWidth: 200 },
});
