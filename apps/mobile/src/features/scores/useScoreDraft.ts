import { members } from '@alliance/core/members/tables';
import { parseAmount } from '@alliance/core/numbers/parseAmount';
import type { ScoreEntry } from '@alliance/core/scores/scoreWrites';
import { ScoreCategorySchema, scores, type ScoreCategory } from '@alliance/core/scores/tables';
import { t } from 'i18next';
import { useState } from 'react';
import * as v from 'valibot';
import { useAmountDraft, type AmountDraft } from '../shared/useAmountDraft.ts';
import { useAlliance } from '../shell/contexts.ts';

const MAX_NAMED_CELL_COUNT = 3;

interface ScoreCell {
  readonly memberId: string;
  readonly category: ScoreCategory;
}

export interface ScoreDraft extends Pick<AmountDraft, 'getText' | 'setText' | 'clear'> {
  readonly editedMemberIds: ReadonlySet<string>;
  /** The valid cells that differ from their stored score. */
  readonly entries: ScoreEntry[];
  readonly unsavedCount: number;
  /** Returns whether every cell is readable. After a call, `errorMessage` names those that are not. */
  readonly validateCells: () => boolean;
  readonly errorMessage: string | undefined;
}

export function getCellKey({ memberId, category }: ScoreCell): string {
  return `${memberId}|${category}`;
}

function parseCellKey(cellKey: string): ScoreCell {
  const [memberId = '', category] = cellKey.split('|');
  return { memberId, category: v.parse(ScoreCategorySchema, category) };
}

/** The unsaved scores of the event `eventId`. An event that is not saved yet passes any other stable key. */
export function useScoreDraft(eventId: string): ScoreDraft {
  const { view } = useAlliance();
  const [wasValidated, setWasValidated] = useState(false);
  const draft = useAmountDraft(
    `scores:${eventId}`,
    (cellKey) => view.get(scores, { eventId, ...parseCellKey(cellKey) })?.value ?? null,
  );
  // A cell of a member who was merged away has no row in which it could be corrected.
  const editedCells = draft.editedCellKeys.map(parseCellKey).flatMap((cell) => {
    const member = view.get(members, { id: cell.memberId });
    return member ? [{ ...cell, name: member.name }] : [];
  });
  const editedMemberIds = new Set(editedCells.map(({ memberId }) => memberId));
  const invalidCells = editedCells.filter((cell) => !parseAmount(draft.getText(getCellKey(cell))).isValid);
  const entries = draft.changes
    .map(({ cellKey, value }) => ({ ...parseCellKey(cellKey), value }))
    .filter(({ memberId }) => editedMemberIds.has(memberId));
  return {
    getText: draft.getText,
    setText(cellKey, text) {
      if (invalidCells.length === 0) setWasValidated(false);
      draft.setText(cellKey, text);
    },
    clear: draft.clear,
    editedMemberIds,
    entries,
    unsavedCount: entries.length + invalidCells.length,
    validateCells() {
      setWasValidated(true);
      return invalidCells.length === 0;
    },
    errorMessage: wasValidated && invalidCells.length > 0 ? getInvalidCellsMessage(invalidCells) : undefined,
  };
}

function getInvalidCellsMessage(invalidCells: readonly (ScoreCell & { name: string })[]): string {
  const cells = invalidCells
    .slice(0, MAX_NAMED_CELL_COUNT)
    .map(({ name, category }) =>
      category === 'damage' ? name : t('scores.cell', { name, category: t(`scores.categories.${category}`) }),
    )
    .join(', ');
  const count = invalidCells.length - MAX_NAMED_CELL_COUNT;
  return t('scores.invalidCells', { cells: count > 0 ? t('scores.moreCells', { cells, count }) : cells });
}
