import type { ScanRow } from '../scans/reading.ts';

/** Returns a clearly read row without a tag. */
export function createScanRow(fields: Partial<ScanRow>): ScanRow {
  return {
    name: 'Kestrel',
    alternativeNames: [],
    tag: null,
    value: 1_000_000,
    label: null,
    confidence: 0.99,
    position: null,
    isPinned: false,
    box: { left: 260, top: 218, width: 300, height: 66 },
    ...fields,
  };
}
