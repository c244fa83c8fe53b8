import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { spacing } from './theme.ts';

interface SectionHeaderProps {
  readonly title: string;
  /** A count, a hint or a small link button. */
  readonly trailing?: ReactElement | string | number;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="label" color="textMuted" style={styles.shrinking}>
        {title}
      </Text>
      {typeof trailing === 'object' ? (
        trailing
      ) : (
        <Text variant="caption" color="textSecondary" align="right" style={styles.shrinking}>
          {trailing}
        </Text>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { readonly children: ReactNode }): ReactElement {
  return (
    <Column gap={spacing.small}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

/** A line of explanation under a card or a control. */
export function Footnote({ children }: { readonly children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.tiny, paddingTop: spacing.small },
  shrinking: { flexShrink: 1 },
  footnote: { paddingHorizontal: spacing.tiny },
});
