import type { StormType } from '@alliance/core/game/storms';
import { findBuilding, type Building, type PostId } from '@alliance/core/plans/maps';
import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import Cross from 'lucide-react-native/icons/cross';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Database from 'lucide-react-native/icons/database';
import Factory from 'lucide-react-native/icons/factory';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Radiation from 'lucide-react-native/icons/radiation';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import Syringe from 'lucide-react-native/icons/syringe';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Zap from 'lucide-react-native/icons/zap';

export const POST_ICONS: Record<Building['kind'] | 'roaming', LucideIcon> = {
  arsenal: Crosshair,
  data: Database,
  defense: ShieldHalf,
  hospital: Cross,
  info: RadioTower,
  lab: Biohazard,
  mercenary: Factory,
  refinery: Fuel,
  roaming: Footprints,
  science: FlaskConical,
  serum: Syringe,
  silo: Radiation,
  tower: Zap,
  warehouse: Warehouse,
};

export function getPostIcon(stormType: StormType, postId: PostId): LucideIcon {
  return POST_ICONS[findBuilding(stormType, postId)?.kind ?? 'roaming'];
}
