import type { ScoreCategory } from '@alliance/core/scores/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';

interface ImportScoresButtonProps {
  readonly eventId: string;
  /** The board that a column such as "Points" belongs to. */
  readonly category: ScoreCategory;
}

export function ImportScoresButton({ eventId, category }: ImportScoresButtonProps): ReactElement {
  return (
    <Button
      label={t('imports.link')}
      icon={ClipboardPaste}
      variant="secondary"
      onPress={() => router.push({ pathname: '/import', params: { eventId, subject: category } })}
    />
  );
}
