import { markAnnouncementsRead } from '@alliance/core/announcements/announcementCommands';
import { listUnreadAnnouncements } from '@alliance/core/announcements/announcementQueries';
import { useFocusEffect } from 'expo-router';
import { reaction } from 'mobx';
import { useCallback, useState } from 'react';
import { useAlliance } from '../shell/contexts.ts';

/** Marks announcements as read while the screen is focused. Returns the ids of those that it marked. */
export function useUnreadIds(): readonly string[] {
  const alliance = useAlliance();
  const [unreadIds, setUnreadIds] = useState<readonly string[]>([]);
  useFocusEffect(
    useCallback(() => {
      // Each id is submitted once, so that a refusal cannot start a loop.
      const submittedIds = new Set<string>();
      return reaction(
        () => listUnreadAnnouncements(alliance.view, alliance.actor.memberId, alliance.clock.observeMinute()),
        (unreadAnnouncements) => {
          const announcementIds = unreadAnnouncements.map(({ id }) => id).filter((id) => !submittedIds.has(id));
          if (announcementIds.length === 0) return;
          for (const id of announcementIds) submittedIds.add(id);
          setUnreadIds([...submittedIds]);
          void alliance.submit(markAnnouncementsRead, { announcementIds });
        },
        { fireImmediately: true },
      );
    }, [alliance]),
  );
  return unreadIds;
}
