import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { CharacterCounter } from './CharacterCounter.tsx';

interface AnnouncementCardProps {
  readonly title: string;
  readonly text: string;
  /** Says what the Copy button copies, for screen readers. */
  readonly copyLabel: string;
  /** A button under the text. */
  readonly children?: ReactNode;
}

/** Text that fits one in-game announcement, with its Copy button. */
export function AnnouncementCard({ title, text, copyLabel, children }: AnnouncementCardProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Card>
      <Row>
        <Column gap={0} fills>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <CharacterCounter text={text} />
        </Column>
        <Button
          label={t('common.copy')}
          accessibilityLabel={copyLabel}
          icon={Copy}
          isSmall
          onPress={() => copyText(text)}
        />
      </Row>
      <Text selectable color="textSecondary">
        {text}
      </Text>
      {children}
    </Card>
  );
}
