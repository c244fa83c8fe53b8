import { t } from 'i18next';
import { useServices } from '../../services.ts';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { copyText, showToast } = useServices();
  return async (text) => {
    await copyText(text);
    showToast({ kind: 'success', title: t('common.copied') });
  };
}
