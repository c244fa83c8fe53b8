import type { MergeConflict } from '@alliance/core/members/merge/schemas';
import { memberMerges } from '@alliance/core/members/tables';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatDayAndMonth } from '../../../i18n/formatTime.ts';
import { Button } from '../../../ui/Button.tsx';
import { RowGroup } from '../../../ui/Card.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import type { MemberProps } from '../MemberRoute.tsx';

const PAGE_SIZE = 5;
const DAILY_SUBJECTS: readonly MergeConflict['subject'][] = ['totalPower', 'heroPower', 'vsDaily', 'trainSeat'];

function formatValue(value: MergeConflict['keptValue']): string {
  return typeof value === 'number' ? formatAmount(value) : t(`members.merge.values.${value}`);
}

function formatPeriod({ subject, date }: MergeConflict): string | undefined {
  if (date === null) return undefined;
  const fullDate = `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
  return DAILY_SUBJECTS.includes(subject) ? fullDate : t('members.merge.weekOf', { date: fullDate });
}

function ConflictRow({ conflict }: { readonly conflict: MergeConflict }): ReactElement {
  const keptValue = formatValue(conflict.keptValue);
  const discardedValue = formatValue(conflict.discardedValue);
  return (
    <ListRow
      title={t(`members.merge.subjects.${conflict.subject}`)}
      subtitle={formatPeriod(conflict)}
      trailing={
        <Column
          gap={0}
          align="flex-end"
          accessible
          aria-label={t('members.merge.conflictLabel', { keptValue, discardedValue })}
        >
          <Text variant="number">{keptValue}</Text>
          <Text variant="caption" color="textMuted" style={{ textDecorationLine: 'line-through' }}>
            {discardedValue}
          </Text>
        </Column>
      }
    />
  );
}

export function ConflictList({ conflicts }: { readonly conflicts: readonly MergeConflict[] }): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {conflicts.slice(0, shownCount).map((conflict, index) => (
        <ConflictRow key={index} conflict={conflict} />
      ))}
      {shownCount < conflicts.length && (
        <Button
          label={t('members.merge.showMore')}
          variant="link"
          isSmall
          onPress={() => setShownCount(shownCount * 4)}
        />
      )}
    </RowGroup>
  );
}

/** Only officers receive `memberMerges`, so this is empty for everyone else. */
export const DiscardedValuesSection = observer(function DiscardedValuesSection({
  member,
}: MemberProps): ReactElement | null {
  const conflicts = useAlliance()
    .view.listBy(memberMerges, 'memberId', member.id)
    .flatMap((merge) => merge.conflicts);
  if (conflicts.length === 0) return null;
  return (
    <Section title={t('members.merge.discarded')} trailing={conflicts.length}>
      <ConflictList conflicts={conflicts} />
    </Section>
  );
});
