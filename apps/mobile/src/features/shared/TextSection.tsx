import type { ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';

/** A titled card of text that a player wrote. It renders nothing for empty text. */
export function TextSection({ title, text }: { readonly title: string; readonly text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
