import type { ArmsRaceTheme } from '@alliance/core/game/armsRace';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Cpu from 'lucide-react-native/icons/cpu';
import Hammer from 'lucide-react-native/icons/hammer';
import Microscope from 'lucide-react-native/icons/microscope';
import Star from 'lucide-react-native/icons/star';
import type { ColorName } from '../../ui/theme.ts';

export const THEME_ICONS: Record<ArmsRaceTheme, { icon: LucideIcon; color: ColorName }> = {
  base: { icon: Hammer, color: 'desert' },
  unit: { icon: ChevronsUp, color: 'train' },
  tech: { icon: Microscope, color: 'shield' },
  drone: { icon: Cpu, color: 'canyon' },
  hero: { icon: Star, color: 'accent' },
};
