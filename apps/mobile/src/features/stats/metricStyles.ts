import type { StatMetric } from '@alliance/core/stats/weeklyValues';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorName } from '../../ui/theme.ts';
import { EXERCISE_ICONS } from '../exercises/exerciseIcons.ts';

export const METRIC_STYLES: Record<StatMetric | 'kudos', { icon: LucideIcon; color: ColorName }> = {
  heroPower: { icon: Zap, color: 'accent' },
  totalPower: { icon: Zap, color: 'accent' },
  participation: { icon: CalendarCheck, color: 'success' },
  vs: { icon: Trophy, color: 'accent' },
  donations: { icon: HandCoins, color: 'train' },
  desert: { icon: Swords, color: 'desert' },
  canyon: { icon: Swords, color: 'canyon' },
  marshal: { icon: EXERCISE_ICONS.marshal, color: 'shield' },
  sandworm: { icon: EXERCISE_ICONS.sandworm, color: 'shield' },
  plague: { icon: EXERCISE_ICONS.plague, color: 'shield' },
  kudos: { icon: Heart, color: 'kudos' },
};
