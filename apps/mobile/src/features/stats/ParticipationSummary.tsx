import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressRing } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { formatPercent } from './formatStats.ts';

interface ParticipationSummaryProps {
  readonly ratio: number | null;
  readonly title: string;
  readonly detail: string;
}

/** The first row of a recap card. */
export function ParticipationSummary({ ratio, title, detail }: ParticipationSummaryProps): ReactElement {
  return (
    <Row gap={spacing.card} style={styles.row}>
      <ProgressRing fraction={ratio ?? 0} color={ratio === null ? 'textMuted' : 'success'} size={72}>
        <Text variant="number" allowFontScaling={false}>
          {formatPercent(ratio)}
        </Text>
      </ProgressRing>
      <Column gap={2} fills>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.screen } });
