import type { ReactElement } from 'react';
import { Card } from './Card.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import type { ColorName } from './theme.ts';

interface Figure {
  readonly value: string | number;
  readonly label: string;
  readonly color?: ColorName;
}

/** A card with two to four headline numbers side by side. */
export function Figures({ figures }: { readonly figures: readonly Figure[] }): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        {figures.map(({ value, label, color }) => (
          <Column key={label} gap={0} fills accessible>
            <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
