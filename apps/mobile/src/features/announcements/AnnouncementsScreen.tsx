import { listAnnouncements } from '@alliance/core/announcements/announcementQueries';
import { router } from 'expo-router';
import { t } from 'i18next';
import partition from 'lodash/partition.js';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Footer, ScreenFrame } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { AnnouncementPost } from './AnnouncementPost.tsx';
import { useUnreadIds } from './useUnreadIds.ts';

export const AnnouncementsScreen = observer(function AnnouncementsScreen(): ReactElement {
  const { view, isOfficer } = useAlliance();
  const unreadIds = useUnreadIds();
  const items = listAnnouncements(view).map((announcement) => ({
    announcement,
    isUnread: unreadIds.includes(announcement.id),
  }));
  const [pinnedItems, otherItems] = partition(items, ({ announcement }) => announcement.isPinned);
  return (
    <ScreenFrame header={<StackHeader title={t('announcements.title')} />}>
      <SectionedList
        sections={[
          { key: 'pinned', title: t('announcements.pinned'), items: pinnedItems, hasSeparateCards: true },
          { key: 'latest', title: t('announcements.latest'), items: otherItems, hasSeparateCards: true },
        ]}
        getKey={({ announcement }) => announcement.id}
        renderItem={(item) => <AnnouncementPost {...item} />}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('announcements.emptyTitle')}
            message={isOfficer ? t('announcements.emptyForOfficer') : t('announcements.emptyForMember')}
          />
        }
      />
      {isOfficer && (
        <Footer>
          <Button label={t('announcements.new')} icon={Plus} onPress={() => router.push('/announcements/new')} />
        </Footer>
      )}
    </ScreenFrame>
  );
});
