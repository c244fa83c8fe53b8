import { deleteMemberNote } from '@alliance/core/members/noteCommands';
import { canDeleteNote } from '@alliance/core/members/notes';
import { memberNotes, members, type MemberNote } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import orderBy from 'lodash/orderBy.js';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatLocalDay } from '../../../i18n/formatTime.ts';
import { IconButton } from '../../../ui/Button.tsx';
import { RowGroup } from '../../../ui/Card.tsx';
import { useDialogs } from '../../../ui/dialogs.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { PendingChip } from '../../shared/PendingChip.tsx';
import { useAlliance } from '../../shell/contexts.ts';
import type { MemberProps } from '../MemberRoute.tsx';

export const NotesSection = observer(function NotesSection({ member }: MemberProps): ReactElement {
  const notes = orderBy(useAlliance().view.listBy(memberNotes, 'memberId', member.id), 'createdAt', 'desc');
  return (
    <Section title={t('members.notes.title')} trailing={t('members.notes.visibility')}>
      <RowGroup>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        <ListRow
          title={t('members.notes.add')}
          leading={<IconTile icon={NotebookPen} />}
          onPress={() => router.push(`/members/${member.id}/note`)}
        />
      </RowGroup>
    </Section>
  );
});

const NoteRow = observer(function NoteRow({ note }: { readonly note: MemberNote }): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const author = alliance.view.get(members, { id: note.authorId })?.name ?? t('common.formerMember');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('members.notes.deleteTitle'),
      message: note.text,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(deleteMemberNote, { noteId: note.id });
  }

  return (
    <Row style={styles.note}>
      <Column gap={spacing.tiny} fills>
        <Text selectable>{note.text}</Text>
        <Text variant="caption" color="textMuted">
          {t('members.notes.byline', { author, date: formatLocalDay(note.createdAt, alliance.clock.observeMinute()) })}
        </Text>
      </Column>
      <PendingChip isPending={alliance.view.isPending(memberNotes, note)}>
        {canDeleteNote(alliance.actor, note) && (
          <IconButton icon={Trash} label={t('members.notes.delete')} onPress={() => void confirmDeletion()} />
        )}
      </PendingChip>
    </Row>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.screen, paddingVertical: spacing.card } });
