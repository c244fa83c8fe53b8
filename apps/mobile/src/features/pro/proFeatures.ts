import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ScanText from 'lucide-react-native/icons/scan-text';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ColorName } from '../../ui/theme.ts';

export const PRO_FEATURES = ['scans', 'automaticMatches', 'charts', 'rosterHistory'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export const PRO_FEATURE_STYLES: Record<ProFeature, { icon: LucideIcon; color: ColorName }> = {
  scans: { icon: ScanText, color: 'shield' },
  automaticMatches: { icon: CalendarSync, color: 'desert' },
  charts: { icon: ChartSpline, color: 'train' },
  rosterHistory: { icon: UserSearch, color: 'canyon' },
};
