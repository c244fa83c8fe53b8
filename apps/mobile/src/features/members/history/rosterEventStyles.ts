import type { RosterEvent } from '@alliance/core/members/rosterHistory';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ColorName } from '../../../ui/theme.ts';

interface EventStyle {
  readonly icon: LucideIcon;
  readonly color: ColorName;
}

const STYLES_BY_TYPE: Record<RosterEvent['type'], EventStyle> = {
  joined: { icon: UserPlus, color: 'success' },
  returned: { icon: RotateCcw, color: 'success' },
  left: { icon: UserMinus, color: 'danger' },
  name: { icon: Pencil, color: 'shield' },
  rank: { icon: ChevronsUp, color: 'accent' },
};

export function getRosterEventStyle({ type, previousValue = '', newValue = '' }: RosterEvent): EventStyle {
  const isDemotion = type === 'rank' && newValue < previousValue;
  return isDemotion ? { icon: ChevronsDown, color: 'textSecondary' } : STYLES_BY_TYPE[type];
}

export function describeRosterEvent({ type, previousValue = '', newValue = '' }: RosterEvent): string {
  return t(`members.history.events.${type}`, { previousValue, newValue });
}

export function getRosterEventKey({ member, occurredAt, type, newValue }: RosterEvent): string {
  return [member.id, occurredAt, type, newValue].join('|');
}
