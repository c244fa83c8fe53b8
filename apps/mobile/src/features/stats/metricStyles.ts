import type { StatMetric } from '@alliance/core/stats/weeklyValues';
import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import Worm from 'lucide-react-native/icons/worm';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorName } from '../../ui/theme.ts';

export const METRIC_STYLES: Record<StatMetric | 'kudos', { icon: LucideIcon; color: ColorName }> = {
  heroPower: { icon: Zap, color: 'accent' },
  totalPower: { icon: Zap, color: 'accent' },
  participation: { icon: CalendarCheck, color: 'success' },
  vs: { icon: Trophy, color: 'accent' },
  donations: { icon: HandCoins, color: 'train' },
  desert: { icon: Swords, color: 'desert' },
  canyon: { icon: Swords, color: 'canyon' },
  marshal: { icon: Target, color: 'shield' },
  sandworm: { icon: Worm, color: 'shield' },
  plague: { icon: Biohazard, color: 'shield' },
  kudos: { icon: Heart, color: 'kudos' },
};
