import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { donations, vsRecords } from '../contributions/tables.ts';
import { getVsTotal } from '../contributions/vsPoints.ts';
import { exercises } from '../exercises/tables.ts';
import { escapeName } from '../imports/nameEscape.ts';
import { listScoredEvents } from '../imports/scoredEvents.ts';
import { getNameKey } from '../members/names.ts';
import { members, powerSnapshots } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import type { Table } from '../records/table.ts';
import { ScoreCategorySchema, scores } from '../scores/tables.ts';
import { stormMatches } from '../storms/tables.ts';
import { DateSchema } from '../time/calendar.ts';
import type { Timestamp } from '../time/timestamp.ts';

export const EXPORT_TABLE_NAMES = ['members', 'power', 'donations', 'vs', 'scores'] as const;
export type ExportTableName = (typeof EXPORT_TABLE_NAMES)[number];

/** The query of `GET /alliances/{id}/spreadsheets`. */
export const ExportRequestSchema = v.object({
  table: v.picklist(EXPORT_TABLE_NAMES),
  /** Excel splits a CSV file at semicolons in the regions that write decimals with a comma. */
  delimiter: v.picklist(['comma', 'semicolon']),
  /** The first date of history. Omit it to export everything. */
  since: v.optional(DateSchema),
});
export type ExportRequest = v.InferOutput<typeof ExportRequestSchema>;

const ExportFileSchema = v.object({ fileName: v.string(), text: v.string(), rowCount: v.number() });
export type ExportFile = v.InferOutput<typeof ExportFileSchema>;

/** No file for a table without rows, and several for one that exceeds the import's limits. */
export const ExportReplySchema = v.object({ files: v.array(ExportFileSchema) });

/** Null is a blank cell: no record, which differs from zero. */
export type ExportCell = string | number | null;

interface ExportTable {
  /** The tables that `listRows` reads, apart from the members and the alliance's profile. */
  readonly sourceTables: readonly Table[];
  /** The titles after "Name". The import recognizes each of them, except that of a computed column. */
  readonly titles: readonly string[];
  /** Rows are sorted by their first cell and then by name. */
  readonly listRows: (view: RecordView, currentTime: Timestamp) => { memberId: string; cells: ExportCell[] }[];
}

export const EXPORT_TABLES: Record<ExportTableName, ExportTable> = {
  members: {
    sourceTables: [],
    titles: ['Status', 'Rank', 'Total power', 'Hero power'],
    listRows: (view) =>
      view.list(members).map(({ id, status, rank, totalPower, heroPower }) => ({
        memberId: id,
        cells: [status === 'active' ? 'Active' : 'Former', rank, totalPower, heroPower],
      })),
  },
  power: {
    sourceTables: [powerSnapshots],
    titles: ['Date', 'Total power', 'Hero power'],
    listRows: (view) =>
      view
        .list(powerSnapshots)
        .map(({ memberId, date, totalPower, heroPower }) => ({ memberId, cells: [date, totalPower, heroPower] })),
  },
  donations: {
    sourceTables: [donations],
    titles: ['Week', 'Donations'],
    listRows: (view) => view.list(donations).map(({ memberId, week, amount }) => ({ memberId, cells: [week, amount] })),
  },
  vs: {
    sourceTables: [vsRecords],
    // Importing the computed sum as a weekly total would hide a day that was corrected in the file.
    titles: ['Week', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Weekly VS', 'Counted'],
    listRows: (view) =>
      view.list(vsRecords).map((record) => ({
        memberId: record.memberId,
        cells: [record.week, ...record.dailyPoints, record.weeklyPoints, getVsTotal(record)],
      })),
  },
  scores: {
    sourceTables: [scores, stormMatches, exercises],
    titles: ['Date', 'Event', 'Total score', 'Battle score', 'Assist score', 'Strategy score', 'Damage'],
    listRows: (view, currentTime) =>
      listScoredEvents(view, currentTime).flatMap((event) =>
        Object.entries(groupBy(view.listBy(scores, 'eventId', event.id), 'memberId')).map(
          ([memberId, memberScores]) => {
            const values = ScoreCategorySchema.options.map(
              (category) => memberScores.find((score) => score.category === category)?.value ?? null,
            );
            return { memberId, cells: [event.date, event.name, ...values] };
          },
        ),
      ),
  },
};

/** Returns the titles and the rows of a table. Namesakes, such as deleted accounts, add a "Member ID" column. */
export function createExportRows(view: RecordView, tableName: ExportTableName, currentTime: Timestamp): ExportCell[][] {
  const { titles, listRows } = EXPORT_TABLES[tableName];
  const allMembers = view.list(members);
  const namesById = new Map(allMembers.map(({ id, name }) => [id, { text: escapeName(name), key: getNameKey(name) }]));
  const hasNamesakes = new Set([...namesById.values()].map(({ key }) => key)).size < allMembers.length;
  const rows = sortBy(listRows(view, currentTime), [
    ({ cells }) => cells[0],
    ({ memberId }) => namesById.get(memberId)?.key,
  ]);
  return [
    ['Name', ...titles, ...(hasNamesakes ? ['Member ID'] : [])],
    ...rows.map(({ memberId, cells }) => [
      namesById.get(memberId)?.text ?? '',
      ...cells,
      ...(hasNamesakes ? [memberId] : []),
    ]),
  ];
}
