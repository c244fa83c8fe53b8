import { searchMembers } from '@alliance/core/members/names';
import type { Member } from '@alliance/core/members/tables';
import { t } from 'i18next';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { MemberRow } from './MemberRow.tsx';
import { NoSearchResults } from './NoSearchResults.tsx';

interface MemberPickerProps {
  readonly title: string;
  /** In display order. */
  readonly members: readonly Member[];
  readonly getSubtitle?: (member: Member) => string | undefined;
  /** Shown above the list, such as a "Nobody" row. */
  readonly header?: ReactNode;
  /** Called after `onClose`. */
  readonly onSelect: (member: Member) => void;
  readonly onClose: () => void;
}

/** A searchable sheet of members. Render it only while it is open. */
export function MemberPicker({
  title,
  members,
  getSubtitle,
  header,
  onSelect,
  onClose,
}: MemberPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  function selectMember(member: Member): void {
    onClose();
    onSelect(member);
  }
  const noMembers = (
    <EmptyState
      icon={UserX}
      color="textSecondary"
      title={t('common.nobodyToChoose')}
      message={t('common.nobodyToChooseHint')}
    />
  );
  return (
    <PageSheet
      title={title}
      onClose={onClose}
      toolbar={<SearchField label={t('common.searchMembers')} value={query} onChange={setQuery} />}
    >
      <SectionedList
        sections={[{ key: 'members', items: searchMembers(members, query) }]}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <MemberRow member={member} subtitle={getSubtitle?.(member)} onPress={() => selectMember(member)} />
        )}
        header={header}
        empty={query === '' ? noMembers : <NoSearchResults query={query} />}
      />
    </PageSheet>
  );
}
