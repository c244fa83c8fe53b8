import type { ScanKind } from '@alliance/core/scans/reading';
import type { AmountField } from '../values/readAmount.ts';

/** What the reader knows about the screen of one scan kind. */
export interface Screen {
  /** `ranking` has the value right of the name, `stacked` has it below. */
  readonly layout: 'ranking' | 'stacked';
  readonly field: AmountField;
  /** Rows have positions and descending values. */
  readonly isRanked: boolean;
  readonly hasPinnedRow: boolean;
  /** The four boards of a Canyon mail differ only in the selected tab. */
  readonly hasTabs?: boolean;
  /** Where a card shows the alliance tag. `name` is always before the name, `optional` is there for most players. */
  readonly tagLocation: 'none' | 'name' | 'optional' | 'detail';
}

const PLAIN_FIELD: AmountField = { style: 'solid', hasCaption: false, notations: ['plain'] };

const MAIL_BOARD: Screen = {
  layout: 'stacked',
  field: PLAIN_FIELD,
  isRanked: true,
  hasPinnedRow: false,
  hasTabs: true,
  tagLocation: 'name',
};

const RANKING: Screen = {
  layout: 'ranking',
  field: { style: 'solid', hasCaption: false, notations: ['grouped'] },
  isRanked: true,
  hasPinnedRow: true,
  tagLocation: 'optional',
};

const UNRANKED_LIST = { layout: 'stacked', isRanked: false, hasPinnedRow: false, tagLocation: 'none' } as const;

export const SCREENS_BY_KIND: Record<ScanKind, Screen> = {
  participants: {
    ...UNRANKED_LIST,
    field: { style: 'solid', hasCaption: true, notations: ['grouped', 'abbreviated'], decimalCount: 1 },
  },
  members: {
    ...UNRANKED_LIST,
    field: { style: 'outlined', hasCaption: true, notations: ['abbreviated'], decimalCount: 1 },
  },
  resultsMail: { ...UNRANKED_LIST, field: PLAIN_FIELD },
  total: MAIL_BOARD,
  battle: MAIL_BOARD,
  assist: MAIL_BOARD,
  strategy: MAIL_BOARD,
  exercise: {
    ...MAIL_BOARD,
    field: { style: 'outlined', hasCaption: true, notations: ['abbreviated'], decimalCount: 2 },
    hasPinnedRow: true,
    hasTabs: false,
  },
  power: RANKING,
  donations: RANKING,
  vs: { ...RANKING, tagLocation: 'detail' },
};
