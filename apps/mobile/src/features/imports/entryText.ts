import type { ValueChange } from '@alliance/core/imports/compareRows';
import type { PreviewEntry } from '@alliance/core/imports/previewImport';
import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';

const MAX_LISTED_CHANGE_COUNT = 4;

/** Returns one line for each thing that the import does to the player. */
export function describeEntry(entry: PreviewEntry): string {
  const { status, suggestion, changes, aliases } = entry;
  if (status === 'skipped') return '';
  if (status === 'unmatched') {
    return suggestion ? t('imports.preview.suggestion', { name: suggestion.name }) : t('imports.preview.notOnRoster');
  }
  const listedChanges = changes.length > MAX_LISTED_CHANGE_COUNT ? changes.slice(0, 2) : changes;
  const hasSeveralDates = new Set(changes.map((change) => 'date' in change && change.date)).size > 1;
  const lines = [
    entry.isFormer && t('common.formerMember'),
    entry.isReturning && t('imports.preview.returning'),
    aliases.length > 0 && t('imports.preview.alias', { names: aliases.join(', ') }),
    ...listedChanges.map((change) => describeChange(change, hasSeveralDates)),
    listedChanges.length < changes.length &&
      t('imports.preview.valueCount', { count: changes.length - listedChanges.length }),
    ...entry.notices.map((notice) => t(`imports.preview.notices.${notice}`)),
  ];
  return lines.filter(Boolean).join('\n');
}

/** `R3` for a new member, and `R2 → R3` for a known one. */
export function describeRank({ member, rank, status }: PreviewEntry): string | null {
  if (rank === null || (status !== 'new' && status !== 'changed')) return null;
  return member?.status === 'active' ? t('imports.preview.replacement', { previous: member.rank, next: rank }) : rank;
}

function describeChange(change: ValueChange, showsDate: boolean): string {
  const { field, value, previousValue } = change;
  const label =
    t(`imports.fields.${field}`) + (showsDate && 'date' in change ? `, ${formatDayAndMonth(change.date)}` : '');
  if (previousValue === null) return t('imports.preview.change', { label, value: formatAmount(value) });
  const format = formatCompactAmount(previousValue) === formatCompactAmount(value) ? formatAmount : formatCompactAmount;
  const replacement = t('imports.preview.replacement', { previous: format(previousValue), next: format(value) });
  return t('imports.preview.change', { label, value: replacement });
}
