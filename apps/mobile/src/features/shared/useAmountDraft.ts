import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { parseAmount } from '@alliance/core/numbers/parseAmount';
import { useAlliance } from '../shell/contexts.ts';
import { CellEditsSchema, omitObsoleteEdits, type CellEdits } from './cellEdits.ts';

export interface AmountDraft {
  /** The typed text of a cell, or else its stored value. */
  readonly getText: (cellKey: string) => string;
  readonly setText: (cellKey: string, text: string) => void;
  /** The valid cells that differ from their stored value. A null `value` means that the cell was emptied. */
  readonly changes: readonly { cellKey: string; value: number | null }[];
  readonly editedCellKeys: readonly string[];
  readonly invalidCount: number;
  readonly invalidCellKeys: readonly string[];
  readonly clear: () => void;
}

/**
 * The cells that the player has edited in a grid of amounts, kept on the phone under `draftKey` until `clear`.
 * Untouched cells follow the stored values, so saving never overwrites another officer's work. Call it in an observer.
 */
export function useAmountDraft(draftKey: string, getStoredValue: (cellKey: string) => number | null): AmountDraft {
  const { drafts } = useAlliance();
  const getEdits = (): CellEdits => omitObsoleteEdits(drafts.get(draftKey, CellEditsSchema) ?? {}, getStoredValue);
  const edits = getEdits();
  const cells = Object.entries(edits).map(([cellKey, { text }]) => ({ cellKey, result: parseAmount(text) }));
  const invalidCellKeys = cells.filter(({ result }) => !result.isValid).map(({ cellKey }) => cellKey);
  return {
    getText(cellKey) {
      const storedValue = getStoredValue(cellKey);
      return edits[cellKey]?.text ?? (storedValue === null ? '' : formatAmount(storedValue));
    },
    setText: (cellKey, text) =>
      drafts.set(draftKey, { ...getEdits(), [cellKey]: { text, baseValue: getStoredValue(cellKey) } }),
    changes: cells.flatMap(({ cellKey, result }) =>
      result.isValid && result.value !== getStoredValue(cellKey) ? [{ cellKey, value: result.value }] : [],
    ),
    editedCellKeys: Object.keys(edits),
    invalidCount: invalidCellKeys.length,
    invalidCellKeys,
    clear: () => drafts.delete(draftKey),
  };
}
