import * as v from 'valibot';
import { isPowerMetric } from '../contributions/metrics.ts';
import { RecordMetricSchema } from '../contributions/tables.ts';
import { ScoreCategorySchema, type ScoreCategory } from '../scores/tables.ts';

/** The fields whose cells hold an amount. */
export const VALUE_FIELDS = [...RecordMetricSchema.options, ...ScoreCategorySchema.options] as const;
export const ValueFieldSchema = v.picklist(VALUE_FIELDS);
export type ValueField = (typeof VALUE_FIELDS)[number];

/** The fields that describe a row. `status` reads "yes" as a current member, and `hasLeft` as a former one. */
export const ROW_FIELDS = ['name', 'rank', 'status', 'hasLeft', 'date', 'event', 'memberId'] as const;
export type ImportField = (typeof ROW_FIELDS)[number] | ValueField;

export const UNITS = ['', 'K', 'M', 'G'] as const;
export type Unit = (typeof UNITS)[number];

/** How to read `01/02/2027`. */
export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Column {
  /** Null ignores the column. */
  readonly field: ImportField | null;
  /** Applies to amounts that have no suffix of their own. */
  readonly unit: Unit;
  /** The date in the header, as written. */
  readonly dateText: string | null;
  /** The weekday in the header. 0 is Monday. */
  readonly weekdayIndex: number | null;
}

/** Where a sheet's table is and what its columns mean. It is detected, and the officer can correct it. */
export interface Layout {
  readonly headerRowIndex: number | null;
  readonly columns: readonly Column[];
  /** Null when no date in the sheet reveals the order. */
  readonly dateOrder: DateOrder | null;
}

const valueFields = new Set<ImportField | null>(VALUE_FIELDS);
const scoreFields = new Set<ImportField | null>(ScoreCategorySchema.options);

export function isValueField(field: ImportField | null): field is ValueField {
  return valueFields.has(field);
}

export function isScoreField(field: ImportField | null): field is ScoreCategory {
  return scoreFields.has(field);
}

/** Returns -1 when no column holds `field`. */
export function findColumnIndex({ columns }: Pick<Layout, 'columns'>, field: ImportField): number {
  return columns.findIndex((column) => column.field === field);
}

/** Returns `layout` with column `columnIndex` changed. A field that describes the row leaves its previous column. */
export function updateColumn(layout: Layout, columnIndex: number, changes: Partial<Column>): Layout {
  const movedField = changes.field && !isValueField(changes.field) ? changes.field : undefined;
  const columns = layout.columns.map((column, index) => {
    if (index === columnIndex) return { ...column, ...changes };
    return column.field === movedField ? { ...column, field: null } : column;
  });
  return { ...layout, columns };
}

/** Returns whether `layout` describes a list of members, rather than their results. */
export function isRosterLayout({ columns }: Layout): boolean {
  return columns.every(({ field }) => !isValueField(field) || isPowerMetric(field));
}

/** Returns the fields of the columns whose amounts take the date that the officer chooses. */
export function listUndatedFields(layout: Layout): ValueField[] {
  if (findColumnIndex(layout, 'date') !== -1) return [];
  return layout.columns.flatMap(({ field, dateText }) =>
    isValueField(field) && !isScoreField(field) && dateText === null ? [field] : [],
  );
}

/** Returns the indexes of the dated columns that hold the same field as column `columnIndex`, which is among them. */
export function listSeriesIndexes({ columns }: Layout, columnIndex: number): number[] {
  const column = columns[columnIndex];
  if (!column?.dateText) return [columnIndex];
  return columns.flatMap(({ field, dateText }, index) => (dateText !== null && field === column.field ? [index] : []));
}
