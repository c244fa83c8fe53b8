import { exercises } from '@alliance/core/exercises/tables';
import type { RecordView } from '@alliance/core/records/recordStore';
import type { ScanKind } from '@alliance/core/scans/reading';
import type { ScanTarget } from '@alliance/core/scans/target';
import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Mail from 'lucide-react-native/icons/mail';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorName } from '../../ui/theme.ts';
import { getMatchTitle } from '../storms/matchTitles.ts';

const BOARD_STYLE = { icon: ListOrdered, color: 'canyon' } as const;

export const SCAN_KIND_STYLES: Record<ScanKind, { icon: LucideIcon; color: ColorName }> = {
  participants: { icon: UserCheck, color: 'desert' },
  resultsMail: { icon: Mail, color: 'canyon' },
  total: BOARD_STYLE,
  battle: BOARD_STYLE,
  assist: BOARD_STYLE,
  strategy: BOARD_STYLE,
  exercise: { icon: Crosshair, color: 'kudos' },
  members: { icon: Users, color: 'train' },
  power: { icon: Zap, color: 'accent' },
  donations: { icon: HandCoins, color: 'shield' },
  vs: { icon: Trophy, color: 'success' },
};

export function openScan(target: ScanTarget): void {
  router.push({ pathname: '/scan/review', params: target });
}

export function findTargetMatch(view: RecordView, target: ScanTarget): StormMatch | undefined {
  return 'eventId' in target ? view.get(stormMatches, { id: target.eventId }) : undefined;
}

/** Returns the name of the event or the list that `target` saves to, or undefined when the event was deleted. */
export function getTargetTitle(view: RecordView, target: ScanTarget): string | undefined {
  if (!('eventId' in target)) return t(`scans.kinds.${target.kind}`);
  if (target.kind === 'exercise') {
    const exercise = view.get(exercises, { id: target.eventId });
    return exercise && t(`exercises.kinds.${exercise.kind}`);
  }
  const match = findTargetMatch(view, target);
  return match && getMatchTitle(match);
}
