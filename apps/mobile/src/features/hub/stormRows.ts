import type { StormHubItem } from '@alliance/core/hub/stormItems';
import { openSignups } from '@alliance/core/storms/matchCommands';
import { replaceStarter } from '@alliance/core/storms/rosterCommands';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { signups } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import UserX from 'lucide-react-native/icons/user-x';
import { formatEventTime, formatLocalDay, formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { getShortMatchTitle } from '../storms/matchTitles.ts';
import type { HubRow, HubRowContext } from './hubRow.ts';

export function describeStormItem(item: StormHubItem, context: HubRowContext): HubRow {
  const { alliance, services, currentTime } = context;
  const { id: matchId, startsAt, signupClosesAt, type } = item.match;
  const { memberId } = alliance.actor;
  const match = getShortMatchTitle(item.match);
  const start = formatLocalDayAndTime(startsAt, currentTime);
  const row = {
    icon: Swords,
    color: type,
    subtitle: formatEventTime(startsAt, currentTime, alliance.profile.resetTime),
  };
  const getHref = (tab: string): HubRow['href'] => `/matches/${matchId}?tab=${tab}`;

  async function signUp(): Promise<void> {
    if (await alliance.submit(setAvailability, { matchId, memberId, available: true })) services.playHaptic('success');
  }

  switch (item.type) {
    case 'openSignup':
      return {
        ...row,
        title: match,
        subtitle: t('hub.storm.closes', { start, close: formatLocalDayAndTime(signupClosesAt, currentTime) }),
        href: getHref('signups'),
        action: {
          label: t('hub.storm.available'),
          accessibilityLabel: t('hub.storm.availableFor', { match }),
          run: signUp,
        },
      };
    case 'availableForMatch':
      return {
        ...row,
        title: match,
        subtitle: t('hub.storm.signedUpFor', { start }),
        href: getHref('signups'),
        isPending: alliance.view.isPending(signups, { matchId, memberId }),
      };
    case 'rosterSlot':
      return { ...row, title: t(`hub.storm.${item.role}`, { match }), href: getHref('roster') };
    case 'draftMatch': {
      const accessibilityLabel = t('hub.storm.draft', { match });
      const run = (): Promise<boolean> => alliance.submit(openSignups, { matchId });
      return {
        ...row,
        title: match,
        subtitle: t('hub.storm.draftDetail', { start }),
        href: getHref('signups'),
        action: { label: t('hub.storm.open'), accessibilityLabel, run },
      };
    }
    case 'unconfirmedRoster':
      return {
        ...row,
        icon: ClipboardList,
        title: t('hub.storm.roster'),
        subtitle: t('hub.storm.rosterDetail', { match, time: start, count: item.availableCount }),
        href: getHref('roster'),
      };
    case 'withdrawnStarter':
      return { icon: UserX, color: 'danger', href: getHref('roster'), ...describeWithdrawal(item, context) };
    case 'unrecordedResult':
    case 'overdueResults':
      return {
        ...row,
        icon: Trophy,
        title: item.type === 'overdueResults' ? t('hub.storm.overdue', { count: item.count }) : t('hub.storm.result'),
        subtitle: t('hub.storm.resultDetail', { match, day: formatLocalDay(startsAt, currentTime) }),
        href: getHref('results'),
      };
  }
}

function describeWithdrawal(
  item: Extract<StormHubItem, { type: 'withdrawnStarter' }>,
  { alliance, services }: HubRowContext,
): Pick<HubRow, 'title' | 'subtitle' | 'action'> {
  const { member, replacement } = item;
  const match = getShortMatchTitle(item.match);
  const title = t('hub.storm.withdrawn', { name: member.name });
  if (!replacement) return { title, subtitle: t('hub.storm.noReplacement', { match }) };

  const names = { name: member.name, replacement: replacement.name };
  const input = { matchId: item.match.id, memberId: member.id, replacementId: replacement.id };
  async function swapStarter(): Promise<void> {
    if (!(await alliance.submit(replaceStarter, input))) return;
    services.showToast({ kind: 'success', title: t('hub.storm.replaced', names) });
  }
  return {
    title,
    subtitle: t('hub.storm.withdrawnDetail', { match, name: replacement.name }),
    action: { label: t('hub.storm.replace'), accessibilityLabel: t('hub.storm.replaceLabel', names), run: swapStarter },
  };
}
