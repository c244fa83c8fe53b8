import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Text } from '../../ui/Text.tsx';

/** A longer number would leave no room for the name beside it on a narrow phone. */
const MAX_EXACT_AMOUNT = 999_999_999;

/** Shows a recorded value, zero included, or "No record" for null. */
export function RecordedAmount({ value }: { readonly value: number | null }): ReactElement {
  if (value === null) return <Chip label={t('common.noRecord')} isDashed />;
  return <Text variant="number">{value > MAX_EXACT_AMOUNT ? formatCompactAmount(value) : formatAmount(value)}</Text>;
}
