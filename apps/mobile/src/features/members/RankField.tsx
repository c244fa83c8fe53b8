import { RANKS, type Rank } from '@alliance/core/members/ranks';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SegmentedControl } from '../../ui/choices.tsx';
import { Field } from '../../ui/TextField.tsx';

const RANK_OPTIONS = RANKS.map((rank) => ({ value: rank, label: rank }));

interface RankFieldProps {
  readonly value: Rank;
  readonly onChange: (rank: Rank) => void;
  /** Why the rank cannot be changed. It disables the control. */
  readonly lockReason?: string;
}

export function RankField({ value, onChange, lockReason }: RankFieldProps): ReactElement {
  return (
    <Field label={t('members.rank')} hint={lockReason}>
      <SegmentedControl
        label={t('members.rank')}
        options={RANK_OPTIONS}
        value={value}
        onChange={onChange}
        isDisabled={lockReason !== undefined}
      />
    </Field>
  );
}
