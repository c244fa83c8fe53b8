import type { Href } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Hexagon from 'lucide-react-native/icons/hexagon';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanText from 'lucide-react-native/icons/scan-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorName } from '../../ui/theme.ts';

export interface ToolLink {
  /** One or two short words. A function, because this module loads before i18next is initialized. */
  readonly getLabel: () => string;
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly href: Href;
}

/** The tiles that every member sees on the Alliance tab, in display order. */
export const MEMBER_TOOL_LINKS: readonly ToolLink[] = [
  { getLabel: () => t('announcements.link'), icon: Megaphone, color: 'accent', href: '/announcements' },
  { getLabel: () => t('hive.title'), icon: Hexagon, color: 'shield', href: '/hive' },
  { getLabel: () => t('train.title'), icon: TrainFront, color: 'train', href: '/train' },
  { getLabel: () => t('pacts.title'), icon: Handshake, color: 'train', href: '/pacts' },
  { getLabel: () => t('season.title'), icon: Flag, color: 'canyon', href: '/season' },
  { getLabel: () => t('kudos.title'), icon: Heart, color: 'kudos', href: '/kudos' },
  { getLabel: () => t('goal.title'), icon: Target, color: 'accent', href: '/goal' },
  { getLabel: () => t('records.titles.power'), icon: Zap, color: 'accent', href: '/records/power' },
  { getLabel: () => t('records.titles.vs'), icon: Trophy, color: 'success', href: '/records/vs' },
  { getLabel: () => t('records.titles.donations'), icon: HandCoins, color: 'shield', href: '/records/donations' },
  { getLabel: () => t('timeOff.title'), icon: CalendarOff, color: 'desert', href: '/time-off' },
  { getLabel: () => t('shields.title'), icon: Shield, color: 'shield', href: '/shields' },
  { getLabel: () => t('settings.title'), icon: CircleUserRound, color: 'textSecondary', href: '/settings' },
];

/** The tiles that only officers see. */
export const OFFICER_TOOL_LINKS: readonly ToolLink[] = [
  { getLabel: () => t('members.add.title'), icon: UserPlus, color: 'train', href: '/members/new' },
  { getLabel: () => t('members.history.rosterTitle'), icon: UserSearch, color: 'canyon', href: '/roster-history' },
  { getLabel: () => t('scans.title'), icon: ScanText, color: 'accent', href: '/scan' },
  { getLabel: () => t('imports.title'), icon: ClipboardPaste, color: 'shield', href: '/import' },
  { getLabel: () => t('exports.title'), icon: Share, color: 'canyon', href: '/export' },
  { getLabel: () => t('activity.title'), icon: ScrollText, color: 'desert', href: '/activity' },
  { getLabel: () => t('discord.title'), icon: MessagesSquare, color: 'canyon', href: '/discord' },
];

export interface AddMemberLink extends ToolLink {
  readonly getDetail?: () => string;
  readonly needsPro?: boolean;
}

/** The ways to fill the member list, offered while the alliance has one member. */
export const ADD_MEMBER_LINKS: readonly AddMemberLink[] = [
  {
    getLabel: () => t('imports.link'),
    getDetail: () => t('imports.linkDetail'),
    icon: ClipboardPaste,
    color: 'shield',
    href: '/import',
  },
  {
    getLabel: () => t('scans.membersLink'),
    getDetail: () => t('scans.membersLinkDetail'),
    icon: ScanText,
    color: 'accent',
    href: '/scan/review?kind=members',
    needsPro: true,
  },
  { getLabel: () => t('alliance.empty.addByHand'), icon: UserPlus, color: 'train', href: '/members/new' },
];
