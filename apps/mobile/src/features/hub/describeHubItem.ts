import type { HubItem } from '@alliance/core/hub/hub';
import type { MemberHubItem } from '@alliance/core/hub/memberItems';
import type { ShieldHubItem } from '@alliance/core/hub/shieldItems';
import { t } from 'i18next';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Zap from 'lucide-react-native/icons/zap';
import { formatLocalDayAndTime, formatLocalTime } from '../../i18n/formatTime.ts';
import { describeAnnouncementItem } from '../announcements/announcementRow.ts';
import { describeDiscordItem } from '../discord/describeDiscordItem.ts';
import { describeEventHubItem } from '../scheduledEvents/describeEventHubItem.ts';
import type { HubRow, HubRowContext } from './hubRow.ts';
import { describeStormItem } from './stormRows.ts';
import { describeTrainItem } from './trainRows.ts';

export function describeHubItem(item: HubItem, context: HubRowContext): HubRow {
  switch (item.type) {
    case 'joinRequests':
    case 'missingPower':
      return describeMemberItem(item);
    case 'unreadAnnouncements':
      return describeAnnouncementItem(item);
    case 'brokenWebhook':
      return describeDiscordItem();
    case 'busterDay':
    case 'droppingShield':
      return describeShieldItem(item, context);
    case 'availableForMatch':
    case 'draftMatch':
    case 'openSignup':
    case 'overdueResults':
    case 'rosterSlot':
    case 'unconfirmedRoster':
    case 'unrecordedResult':
    case 'withdrawnStarter':
      return describeStormItem(item, context);
    case 'scheduledEvent':
    case 'unrecordedExercise':
      return describeEventHubItem(item, context);
    case 'missingConductor':
    case 'trainDuty':
    case 'vipVote':
      return describeTrainItem(item, context);
  }
}

function describeMemberItem(item: MemberHubItem): HubRow {
  if (item.type === 'missingPower') {
    return {
      title: t('hub.members.power'),
      subtitle: t('hub.members.powerDetail'),
      icon: Zap,
      color: 'accent',
      href: `/members/${item.memberId}/power`,
    };
  }
  const { oldestRequest, count } = item;
  return {
    title: t('hub.members.requests', { count, name: oldestRequest.name }),
    subtitle: t('hub.members.requestDetail'),
    icon: UserPlus,
    color: 'accent',
    href: count === 1 ? `/join-requests/${oldestRequest.id}` : '/alliance',
  };
}

function describeShieldItem(item: ShieldHubItem, { currentTime }: HubRowContext): HubRow {
  const row = { color: 'danger', href: '/shields' } as const;
  if (item.type === 'droppingShield') {
    const subtitle = t('hub.shield.drops', { time: formatLocalTime(item.endsAt) });
    return { ...row, icon: ShieldAlert, title: t('hub.shield.dropping'), subtitle };
  }
  const { hasStarted, startsAt, endsAt, coverage } = item.day;
  const advice = t(`hub.shield.advice.${coverage}`);
  const subtitle = hasStarted
    ? t('hub.shield.ends', { time: formatLocalTime(endsAt), advice })
    : t('hub.shield.starts', { time: formatLocalDayAndTime(startsAt, currentTime), advice });
  return { ...row, icon: Crosshair, title: t('hub.shield.buster'), subtitle };
}
