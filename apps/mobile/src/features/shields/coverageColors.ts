import type { CoverageGroup } from '@alliance/core/shields/coverage';
import type { ColorName } from '../../ui/theme.ts';

export const COVERAGE_COLORS: Record<CoverageGroup, ColorName> = {
  expired: 'danger',
  expiring: 'accent',
  covered: 'shield',
  noRecord: 'textSecondary',
};
