import type { ActivityEntry, ActivitySubject } from '@alliance/core/activity/tables';
import { exercises } from '@alliance/core/exercises/tables';
import { sortMembersByName } from '@alliance/core/members/memberQueries';
import { members, type Member } from '@alliance/core/members/tables';
import type { RecordView } from '@alliance/core/records/recordStore';
import { stormMatches } from '@alliance/core/storms/tables';
import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { EntryRow } from './EntryRow.tsx';

/** Returns no link for a match or an Exercise that has been deleted. */
function findSubjectLink(view: RecordView, subject: ActivitySubject | null): { label: string; href: Href } | undefined {
  if (subject?.type === 'match' && view.get(stormMatches, subject)) {
    return { label: t('activity.openMatch'), href: `/matches/${subject.id}` };
  }
  if (subject?.type === 'exercise' && view.get(exercises, subject)) {
    return { label: t('activity.openExercise'), href: `/exercises/${subject.id}` };
  }
  return undefined;
}

interface EntrySheetProps {
  readonly entry: ActivityEntry;
  readonly onClose: () => void;
}

/** One entry with every member that it affects. */
export const EntrySheet = observer(function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { view, clock } = useAlliance();
  const subjectLink = findSubjectLink(view, entry.subject);
  const listMembers = (ids: readonly string[]): Member[] =>
    sortMembersByName(ids.flatMap((id) => view.get(members, { id }) ?? []));
  function openLink(href: Href): void {
    onClose();
    router.push(href);
  }
  return (
    <PageSheet title={formatLocalDay(entry.occurredAt, clock.observeMinute())} onClose={onClose}>
      <SectionedList
        header={
          <RowGroup>
            <EntryRow entry={entry} />
            {subjectLink && (
              <ListRow title={subjectLink.label} titleColor="accent" onPress={() => openLink(subjectLink.href)} />
            )}
          </RowGroup>
        }
        sections={[
          { key: 'actor', title: t('activity.changedBy'), items: listMembers([entry.actorId]) },
          {
            key: 'members',
            title: t('activity.affectedMembers'),
            trailing: entry.memberIds.length,
            items: listMembers(entry.memberIds),
          },
        ]}
        getKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} onPress={() => openLink(`/members/${member.id}`)} />}
      />
    </PageSheet>
  );
});
