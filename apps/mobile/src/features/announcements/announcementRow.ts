import type { AnnouncementHubItem } from '@alliance/core/hub/announcementItems';
import { truncateText } from '@alliance/core/text/characters';
import { normalizeLine } from '@alliance/core/text/textSchema';
import { t } from 'i18next';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { HubRow } from '../hub/hubRow.ts';

const MAX_EXCERPT_LENGTH = 60;

export function describeAnnouncementItem({ latestAnnouncement, count }: AnnouncementHubItem): HubRow {
  const line = normalizeLine(latestAnnouncement.text);
  const excerpt = truncateText(line, MAX_EXCERPT_LENGTH);
  return {
    title: t('announcements.hubTitle', { count }),
    subtitle: excerpt === line ? line : `${excerpt.trimEnd()}…`,
    icon: Megaphone,
    color: 'accent',
    href: '/announcements',
  };
}
