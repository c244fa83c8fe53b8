import type { Change } from '@alliance/core/records/ChangeSet';
import type { StoredRecord, Table } from '@alliance/core/records/table';
import { sql, type RawBuilder } from 'kysely';
import mapKeys from 'lodash/mapKeys.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import type { Database } from './database.ts';

const getColumnName = memoize((field: string) => snakeCase(field));

/** Writes `changes` with at most two statements per table, however many records they hold. */
export async function writeChanges(
  transaction: Database,
  allianceId: string,
  changes: readonly Change[],
): Promise<void> {
  for (const [table, tableChanges] of Map.groupBy(changes, (change) => change.table)) {
    const toRow = ({ fields }: Change): StoredRecord => ({ ...fields, allianceId });
    const deletedRows = tableChanges.filter((change) => change.isDeleted).map(toRow);
    const writtenRows = tableChanges.filter((change) => !change.isDeleted).map(toRow);
    if (deletedRows.length > 0) await deleteRows(transaction, table, deletedRows);
    if (writtenRows.length > 0) await upsertRows(transaction, table, writtenRows);
  }
}

async function deleteRows(transaction: Database, table: Table, rows: readonly StoredRecord[]): Promise<void> {
  const primaryKey = joinColumns(['allianceId', ...table.keyFields]);
  await sql`
    delete from ${sql.table(table.name)}
    where (${primaryKey}) in (select ${primaryKey} from ${toRecordSet(table, rows)})
  `.execute(transaction);
}

async function upsertRows(transaction: Database, table: Table, rows: readonly StoredRecord[]): Promise<void> {
  const fields = Object.keys(rows[0] ?? {});
  const assignments = fields.map((field) => sql`${sql.ref(field)} = excluded.${sql.ref(field)}`);
  await sql`
    insert into ${sql.table(table.name)} (${joinColumns(fields)})
    select ${joinColumns(fields)} from ${toRecordSet(table, rows)}
    on conflict (${joinColumns(['allianceId', ...table.keyFields])}) do update set ${sql.join(assignments)}
  `.execute(transaction);
}

function joinColumns(fields: readonly string[]): RawBuilder<unknown> {
  return sql.join(fields.map((field) => sql.ref(field)));
}

/** Passes `rows` as one JSON parameter, which PostgreSQL converts to the column types of `table`. */
function toRecordSet(table: Table, rows: readonly StoredRecord[]): RawBuilder<unknown> {
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_value, field) => getColumnName(field))));
  return sql`json_populate_recordset(null::${sql.table(table.name)}, ${json})`;
}
