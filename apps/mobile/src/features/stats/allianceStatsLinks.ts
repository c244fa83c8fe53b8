import ChartSpline from 'lucide-react-native/icons/chart-spline';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Medal from 'lucide-react-native/icons/medal';
import TrendingDown from 'lucide-react-native/icons/trending-down';

export const ALLIANCE_STATS_LINKS = [
  { name: 'record', icon: Medal, color: 'accent', needsPro: false },
  { name: 'trends', icon: ChartSpline, color: 'train', needsPro: true },
  { name: 'compare', icon: GitCompareArrows, color: 'shield', needsPro: true },
  { name: 'activity', icon: TrendingDown, color: 'danger', needsPro: true },
] as const;
