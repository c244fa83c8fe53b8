import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import type { RecordsListProps } from './RecordsEditor.tsx';
import { getRowSubtitle } from './rowText.ts';

/** What members see: the values that count, without fields. */
export function RecordsList({ period, rows, header, empty }: RecordsListProps): ReactElement {
  return (
    <SectionedList
      sections={[{ key: 'members', items: rows }]}
      getKey={({ member }) => member.id}
      renderItem={(row) => (
        <MemberRow
          member={row.member}
          subtitle={row.value === null && row.shortfall === 0 ? undefined : getRowSubtitle(row, period, false)}
          subtitleColor={row.shortfall > 0 ? 'danger' : undefined}
          trailing={
            row.countedValue === null ? (
              <Chip label={t('common.noRecord')} isDashed />
            ) : (
              <Text variant="number">{formatAmount(row.countedValue)}</Text>
            )
          }
        />
      )}
      header={header}
      empty={empty}
    />
  );
}
