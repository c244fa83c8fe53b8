import { MAX_BRIEFING_LENGTH } from '@alliance/core/game/storms';
import { countCharacters } from '@alliance/core/text/characters';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Text } from '../../ui/Text.tsx';

export function CharacterCounter({ text }: { readonly text: string }): ReactElement {
  const values = { length: countCharacters(text), limit: MAX_BRIEFING_LENGTH };
  return (
    <Text
      variant="number"
      color={values.length >= values.limit ? 'accent' : 'textSecondary'}
      aria-label={t('briefings.counterLabel', values)}
    >
      {t('briefings.counter', values)}
    </Text>
  );
}
