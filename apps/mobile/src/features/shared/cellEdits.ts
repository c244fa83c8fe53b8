import { parseAmount } from '@alliance/core/numbers/parseAmount';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';

/** By cell key. `baseValue` is the stored value at the time of typing. */
export const CellEditsSchema = v.record(v.string(), v.object({ text: v.string(), baseValue: v.nullable(v.number()) }));
export type CellEdits = v.InferOutput<typeof CellEditsSchema>;

/** An edit that only restored its `baseValue` must not turn into a change when another officer saves that cell. */
export function omitObsoleteEdits(edits: CellEdits, getStoredValue: (cellKey: string) => number | null): CellEdits {
  return pickBy(edits, ({ text, baseValue }, cellKey) => {
    const result = parseAmount(text);
    return !result.isValid || result.value !== baseValue || getStoredValue(cellKey) === baseValue;
  });
}
