import type { Member } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';

/** `R3 · 214.8M power`, which tells apart members with similar names. */
export function describeMember({ status, rank, totalPower }: Member): string {
  const standing = status === 'active' ? rank : t('common.formerMember');
  return totalPower === null
    ? standing
    : t('members.standingAndPower', { standing, power: formatCompactAmount(totalPower) });
}
