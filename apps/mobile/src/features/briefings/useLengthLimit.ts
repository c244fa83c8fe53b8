import { limitInsertion } from '@alliance/core/text/characters';
import { t } from 'i18next';
import { useServices } from '../../services.ts';

/** Returns a function that shortens an edit to `limit` characters, and shows a toast when it does. */
export function useLengthLimit(limit: number): (previousText: string, editedText: string) => string {
  const { showToast } = useServices();
  return (previousText, editedText) => {
    const limitedText = limitInsertion(previousText, editedText, limit);
    if (limitedText !== editedText) {
      showToast({ kind: 'info', title: t('briefings.truncated', { limit }), message: t('briefings.truncatedReason') });
    }
    return limitedText;
  };
}
