import { deleteAnnouncement, setAnnouncementPinned } from '@alliance/core/announcements/announcementCommands';
import { announcements, type Announcement } from '@alliance/core/announcements/tables';
import { members } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';

interface AnnouncementPostProps {
  readonly announcement: Announcement;
  readonly isUnread: boolean;
}

export const AnnouncementPost = observer(function AnnouncementPost({
  announcement,
  isUnread,
}: AnnouncementPostProps): ReactElement {
  const alliance = useAlliance();
  const copyText = useCopyText();
  const { confirm, showMenu } = useDialogs();
  const { id: announcementId, authorId, text, isPinned, postedAt, editedAt } = announcement;
  const author = alliance.view.get(members, { id: authorId })?.name ?? t('common.formerMember');
  const time = formatLocalDayAndTime(postedAt, alliance.clock.observeMinute());

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('announcements.deleteTitle'),
      message: t('announcements.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(deleteAnnouncement, { announcementId });
  }

  function openMenu(): void {
    showMenu({
      title: t('announcements.menuTitle', { author }),
      items: [
        {
          label: isPinned ? t('announcements.unpin') : t('announcements.pin'),
          icon: isPinned ? PinOff : Pin,
          onPress: () => alliance.submit(setAnnouncementPinned, { announcementId, isPinned: !isPinned }),
        },
        { label: t('common.edit'), icon: Pencil, onPress: () => router.push(`/announcements/${announcementId}`) },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <Card>
      <Row>
        <Avatar name={author} />
        <Column gap={2} fills>
          <Row wraps>
            <Text variant="bodyStrong" numberOfLines={1}>
              {author}
            </Text>
            <PendingChip isPending={alliance.view.isPending(announcements, announcement)}>
              {isUnread && <Chip label={t('announcements.unread')} color="accent" />}
            </PendingChip>
          </Row>
          <Text variant="caption" color="textMuted">
            {editedAt === null ? time : t('announcements.edited', { time })}
          </Text>
        </Column>
        <IconButton icon={Copy} label={t('announcements.copyLabel', { author })} onPress={() => copyText(text)} />
        {alliance.isOfficer && (
          <IconButton icon={Ellipsis} label={t('announcements.actionsLabel', { author })} onPress={openMenu} />
        )}
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
});
