import memoize from 'lodash/memoize.js';
import { MAX_MEMBER_NAME_LENGTH } from '../members/names.ts';
import type { Rank } from '../members/ranks.ts';
import { countCharacters } from '../text/characters.ts';
import type { CalendarDate } from '../time/calendar.ts';
import {
  findColumnIndex,
  isValueField,
  type Column,
  type ImportField,
  type Layout,
  type ValueField,
} from './layout.ts';
import { unescapeName } from './nameEscape.ts';
import { getAmountStyle, parseAmountCell, parseFormerFlag, parseRank, type AmountStyle } from './parseCells.ts';
import { parseUnit } from './parseHeader.ts';
import type { CellProblem, ProblemCode } from './problems.ts';
import { getCellText, listColumnTexts, type Row, type Sheet } from './sheet.ts';
import { parseSheetDate, type DateResult } from './sheetDates.ts';
import { isSummaryLabel } from './vocabulary.ts';

export interface Reading {
  readonly columnIndex: number;
  readonly field: ValueField;
  readonly value: number;
  /** The date of the column or else of the row. Null when the sheet gives none. */
  readonly date: CalendarDate | null;
  readonly weekdayIndex: number | null;
}

/** One row about one player, before it is compared with the alliance's records. Null means a blank cell. */
export interface PlayerRow {
  readonly rowIndex: number;
  readonly name: string;
  readonly memberId: string;
  readonly eventName: string;
  rank: Rank | null;
  isFormer: boolean | null;
  readonly readings: Reading[];
  readonly problems: CellProblem[];
}

interface ValueColumn extends Column {
  readonly field: ValueField;
  readonly columnIndex: number;
  readonly style: AmountStyle;
}

/** Reads the cells of `sheet` as `layout` describes them. */
export class SheetReader {
  private readonly sheet: Sheet;
  private readonly layout: Layout;
  private readonly headerRow: Row;
  private readonly valueColumns: readonly ValueColumn[];
  private readonly parseDate: (text: string) => DateResult;

  constructor(sheet: Sheet, layout: Layout, today: CalendarDate) {
    this.sheet = sheet;
    this.layout = layout;
    this.headerRow = sheet.rows[layout.headerRowIndex ?? -1] ?? [];
    this.parseDate = memoize((text: string) => parseSheetDate(text, layout.dateOrder, today));
    const dataRows = sheet.rows.slice((layout.headerRowIndex ?? -1) + 1);
    this.valueColumns = layout.columns.flatMap(({ field, ...column }, columnIndex) => {
      if (!isValueField(field)) return [];
      const style = getAmountStyle(listColumnTexts(dataRows, columnIndex), column.unit);
      return [{ ...column, field, columnIndex, style }];
    });
  }

  /** Skips what is not about a player: empty rows, totals, headings and repeated titles. */
  readPlayerRows(): PlayerRow[] {
    const firstRowIndex = (this.layout.headerRowIndex ?? -1) + 1;
    return this.sheet.rows.flatMap((row, rowIndex) =>
      rowIndex >= firstRowIndex && this.isPlayerRow(row) ? [this.readRow(row, rowIndex)] : [],
    );
  }

  private getText(row: Row, field: ImportField): string {
    return getCellText(row[findColumnIndex(this.layout, field)]);
  }

  private isPlayerRow(row: Row): boolean {
    const name = this.getText(row, 'name');
    if (name === '') {
      const valueTexts = this.valueColumns.map(({ columnIndex }) => getCellText(row[columnIndex]));
      const hasValues = valueTexts.some((text) => text !== '' && parseUnit(text) === '');
      return hasValues && !row.some((cell) => isSummaryLabel(getCellText(cell)));
    }
    if (name.startsWith('```')) return false;
    if (isSummaryLabel(name)) return parseRank(this.getText(row, 'rank')) !== undefined;
    if (/^r[1-5]:?$/i.test(name)) return row.filter((cell) => getCellText(cell) !== '').length > 1;
    const isRepeatedHeader =
      this.headerRow.length > 1 && this.headerRow.every((title, index) => title === (row[index] ?? ''));
    return !isRepeatedHeader;
  }

  private readRow(row: Row, rowIndex: number): PlayerRow {
    const playerRow: PlayerRow = {
      rowIndex,
      name: unescapeName(this.getText(row, 'name')),
      memberId: this.getText(row, 'memberId'),
      eventName: this.getText(row, 'event'),
      rank: null,
      isFormer: null,
      readings: [],
      problems: [],
    };
    if (playerRow.name === '') this.addProblem(playerRow, 'name', 'nameMissing');
    if (countCharacters(playerRow.name) > MAX_MEMBER_NAME_LENGTH) this.addProblem(playerRow, 'name', 'nameTooLong');
    this.readRank(row, playerRow);
    this.readStatus(row, playerRow);
    for (const column of this.valueColumns) this.readValue(row, column, playerRow);
    return playerRow;
  }

  private readRank(row: Row, playerRow: PlayerRow): void {
    const text = this.getText(row, 'rank');
    if (text === '') return;
    playerRow.rank = parseRank(text) ?? null;
    if (playerRow.rank === null) this.addProblem(playerRow, 'rank', 'rankUnreadable');
  }

  private readStatus(row: Row, playerRow: PlayerRow): void {
    for (const field of ['status', 'hasLeft'] as const) {
      const text = this.getText(row, field);
      if (text === '') continue;
      playerRow.isFormer = parseFormerFlag(text, field) ?? null;
      if (playerRow.isFormer === null) this.addProblem(playerRow, field, 'statusUnreadable');
    }
  }

  private readValue(row: Row, column: ValueColumn, playerRow: PlayerRow): void {
    const { columnIndex, field, weekdayIndex } = column;
    const { rowIndex, problems } = playerRow;
    const amount = parseAmountCell(row[columnIndex], column.style);
    if (!amount.isValid || this.isSplitAmount(row, columnIndex)) {
      problems.push({ rowIndex, columnIndex, code: amount.isValid ? 'amountSplit' : amount.error });
      return;
    }
    if (amount.value === null) return;

    const hasDate = column.dateText !== null || findColumnIndex(this.layout, 'date') !== -1;
    const dateText = column.dateText ?? this.getText(row, 'date');
    const dateResult = hasDate ? this.parseDate(dateText) : null;
    if (!dateResult || dateResult.isValid) {
      const date = dateResult?.date ?? null;
      playerRow.readings.push({ columnIndex, field, value: amount.value, date, weekdayIndex });
    } else if (column.dateText !== null) {
      problems.push({ rowIndex, columnIndex, code: dateResult.error });
    } else {
      this.addProblem(playerRow, 'date', dateText === '' ? 'dateMissing' : dateResult.error);
    }
  }

  /** In a comma-separated row, an unquoted `48,300,000` becomes the three cells `48`, `300` and `000`. */
  private isSplitAmount(row: Row, columnIndex: number): boolean {
    const [cell, nextCell] = [row[columnIndex], row[columnIndex + 1]];
    if (row.length <= this.headerRow.length || typeof cell !== 'string' || typeof nextCell !== 'string') return false;
    return /^\d{1,3}$/.test(cell) && /^\d{3}$/.test(nextCell);
  }

  private addProblem({ rowIndex, problems }: PlayerRow, field: ImportField, code: ProblemCode): void {
    const columnIndex = findColumnIndex(this.layout, field);
    if (!problems.some((problem) => problem.columnIndex === columnIndex))
      problems.push({ rowIndex, columnIndex, code });
  }
}
