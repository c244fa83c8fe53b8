import { t } from 'i18next';
import { getRefusalMessage, getUnsavedTitle } from '../../i18n/messages.ts';
import type { Toast } from '../../services.ts';
import type { Notice } from '../../sync/notices.ts';

export function createNoticeToast(notice: Notice): Toast {
  switch (notice.type) {
    case 'refused':
      return { kind: 'error', title: getUnsavedTitle(notice.commandName), message: getRefusalMessage(notice.refusal) };
    case 'membershipEnded':
      return { kind: 'info', title: t('shell.membershipEnded', { allianceName: notice.allianceName }) };
    case 'joinRequestDeclined':
      return { kind: 'info', title: t('onboarding.pending.declined', { allianceName: notice.allianceName }) };
    case 'sessionExpired':
      return { kind: 'info', title: t('shell.sessionExpired'), message: t('refusals.notSignedIn') };
  }
}
