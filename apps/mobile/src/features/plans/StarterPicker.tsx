import type { Lineup, PlannedStarter } from '@alliance/core/plans/lineup';
import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { formatRoute } from './postNames.ts';

interface StarterPickerProps {
  readonly title: string;
  readonly starters: readonly PlannedStarter[];
  readonly labels: Lineup['labels'];
  readonly header?: ReactNode;
  readonly onSelect: (memberId: string) => void;
  readonly onClose: () => void;
}

/** A `MemberPicker` that shows each starter's posts and substitute. */
export function StarterPicker({ starters, labels, onSelect, ...pickerProps }: StarterPickerProps): ReactElement {
  function getSubtitle(member: Member): string {
    const starter = starters.find(({ memberId }) => memberId === member.id);
    const post = formatRoute(starter?.postIds ?? [], labels);
    return starter?.substitute ? t('plans.substitutes.coveredBy', { post, name: starter.substitute.name }) : post;
  }
  return (
    <MemberPicker
      {...pickerProps}
      members={starters.map(({ member }) => member)}
      getSubtitle={getSubtitle}
      onSelect={({ id }) => onSelect(id)}
    />
  );
}
