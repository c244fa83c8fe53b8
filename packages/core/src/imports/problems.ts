import type { AmountError } from '../numbers/parseAmount.ts';
import type { CellAddress } from './sheet.ts';

export type ProblemCode =
  | AmountError
  | 'amountSplit'
  | 'conflictingValue'
  | 'dateAmbiguous'
  | 'dateInFuture'
  | 'dateMissing'
  | 'dateUnreadable'
  | 'eventClosed'
  | 'eventUnknown'
  | 'nameMissing'
  | 'nameTooLong'
  | 'noDuelOnSunday'
  | 'rankUnreadable'
  | 'statusUnreadable';

/** Why a cell cannot be imported. Its whole row is left out until the cell is corrected. */
export interface CellProblem extends CellAddress {
  readonly code: ProblemCode;
}
