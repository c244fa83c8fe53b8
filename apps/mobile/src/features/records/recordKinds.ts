import type { RecordMetric } from '@alliance/core/contributions/tables';
import type { ColorName } from '../../ui/theme.ts';

export type RecordKind = 'power' | 'donations' | 'vs';

export const RECORD_KINDS: Record<RecordKind, { defaultMetric: RecordMetric; color: ColorName }> = {
  power: { defaultMetric: 'totalPower', color: 'accent' },
  donations: { defaultMetric: 'donations', color: 'shield' },
  vs: { defaultMetric: 'vsDaily', color: 'success' },
};
