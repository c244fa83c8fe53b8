import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { ToolLink } from './toolLinks.ts';

/** Below this width, divided by the text scale, four labels no longer fit in a row. */
const MIN_FOUR_COLUMN_WIDTH = 360;

export function ToolGrid({
  title,
  links,
}: {
  readonly title: string;
  readonly links: readonly ToolLink[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <Row gap={0} align="flex-start" wraps>
          {links.map(({ getLabel, icon, color, href }) => (
            <Touchable
              key={getLabel()}
              onPress={() => router.push(href)}
              style={[styles.tile, { width: `${100 / columnCount}%` }]}
            >
              <IconTile icon={icon} color={color} size={44} />
              <Text variant="chip" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {getLabel()}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.tiny, paddingVertical: spacing.small },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 6, paddingVertical: spacing.small },
});
