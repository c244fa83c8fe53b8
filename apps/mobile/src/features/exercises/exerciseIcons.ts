import type { ExerciseKind } from '@alliance/core/game/exercises';
import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import Target from 'lucide-react-native/icons/target';
import Worm from 'lucide-react-native/icons/worm';

export const EXERCISE_ICONS: Record<ExerciseKind, LucideIcon> = { marshal: Target, sandworm: Worm, plague: Biohazard };
