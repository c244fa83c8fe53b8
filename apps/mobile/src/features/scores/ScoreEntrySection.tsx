import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { searchMembers } from '@alliance/core/members/names';
import { members, type Member } from '@alliance/core/members/tables';
import type { ScoreCategory } from '@alliance/core/scores/tables';
import { t } from 'i18next';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { AmountEntryList } from '../shared/AmountEntryList.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { NoSearchResults } from '../shared/NoSearchResults.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getCellKey, type ScoreDraft } from './useScoreDraft.ts';

interface ScoreEntrySectionProps {
  readonly title: string;
  readonly category: ScoreCategory;
  readonly draft: ScoreDraft;
  /** The members who always get a row. A search or the picker reaches every other member, former ones included. */
  readonly memberIds: readonly string[];
  readonly getSubtitle: (member: Member) => string | undefined;
  /** An amount of the usual size, such as `23.36G`. */
  readonly example: string;
}

export const ScoreEntrySection = observer(function ScoreEntrySection({
  title,
  category,
  draft,
  memberIds,
  getSubtitle,
  example,
}: ScoreEntrySectionProps): ReactElement {
  const allMembers = sortMembersByName(useAlliance().view.list(members));
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const defaultIds = new Set(memberIds);
  const otherMembers = allMembers.filter(({ id }) => !defaultIds.has(id));
  const unlistedMembers = otherMembers.filter(({ id }) => !draft.editedMemberIds.has(id));
  // Added members come last, next to the button that adds them.
  const listedMembers = [
    ...allMembers.filter(({ id }) => defaultIds.has(id)),
    ...otherMembers.filter(({ id }) => draft.editedMemberIds.has(id)),
  ];
  const getMemberCellKey = ({ id }: Member): string => getCellKey({ memberId: id, category });
  const getFormerLabel = ({ status }: Member): string | undefined =>
    status === 'left' ? t('common.formerMember') : undefined;
  const recordedCount = listedMembers.filter((member) => draft.getText(getMemberCellKey(member)).trim() !== '').length;
  const entries = (query === '' ? listedMembers : searchMembers(allMembers, query)).map((member) => ({
    cellKey: getMemberCellKey(member),
    name: member.name,
    subtitle: getFormerLabel(member) ?? getSubtitle(member),
    text: draft.getText(getMemberCellKey(member)),
  }));
  return (
    <Section title={title} trailing={t('scores.recordedOf', { recordedCount, rowCount: listedMembers.length })}>
      <SearchField label={t('common.searchMembers')} value={query} onChange={setQuery} />
      <Footnote>{t('scores.formatHint', { example })}</Footnote>
      {entries.length > 0 ? (
        <AmountEntryList entries={entries} onChange={draft.setText} />
      ) : (
        <NoSearchResults query={query} />
      )}
      {query === '' && unlistedMembers.length > 0 && (
        <Button label={t('scores.addMember')} icon={UserPlus} variant="link" onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <MemberPicker
          title={t('scores.addMemberTitle')}
          members={unlistedMembers}
          getSubtitle={getFormerLabel}
          onSelect={(member) => draft.setText(getMemberCellKey(member), '')}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
});
