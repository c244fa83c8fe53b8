import type { RecordKey, RecordSource } from '@alliance/core/records/recordStore';
import type { StoredRecord, Table } from '@alliance/core/records/table';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { sql, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import type { Database } from './database.ts';

/** Reads the records of one alliance. Parsing with the table's schema drops every other column. */
export class PostgresRecordSource implements RecordSource {
  private readonly database: Database;
  private readonly allianceId: string;

  constructor(database: Database, allianceId: string) {
    this.database = database;
    this.allianceId = allianceId;
  }

  async get<R extends StoredRecord, K extends string>(
    table: Table<R, K>,
    key: RecordKey<R, K>,
  ): Promise<R | undefined> {
    const keyFields: StoredRecord = key;
    const [record] = await this.select(
      table,
      table.keyFields.map((field) => sql`${sql.ref(field)} = ${keyFields[field]}`),
    );
    return record;
  }

  list<R extends StoredRecord>(table: Table<R>): Promise<R[]> {
    return this.select(table, []);
  }

  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): Promise<R[]> {
    return this.select(table, [sql`${sql.ref(field)} = ${value}`]);
  }

  /** Lists the records of `table`, without those whose history date is before `historyStart`. */
  listSince<R extends StoredRecord>(table: Table<R>, historyStart: CalendarDate): Promise<R[]> {
    return this.select(table, getHistoryConditions(table, historyStart));
  }

  /** Like `listSince`, for the records whose `memberId` field is `memberId`. */
  listOwnedSince<R extends StoredRecord>(table: Table<R>, memberId: string, historyStart: CalendarDate): Promise<R[]> {
    return this.select(table, [sql`member_id = ${memberId}`, ...getHistoryConditions(table, historyStart)]);
  }

  /** Key order makes a snapshot compress well. */
  private async select<R extends StoredRecord>(table: Table<R>, conditions: RawBuilder<unknown>[]): Promise<R[]> {
    const { rows } = await sql`
      select * from ${sql.table(table.name)}
      where ${sql.join([sql`alliance_id = ${this.allianceId}`, ...conditions], sql` and `)}
      order by ${sql.join(['allianceId', ...table.keyFields].map((field) => sql.ref(field)))}
    `.execute(this.database);
    return rows.map((row) => v.parse(table.schema, row));
  }
}

function getHistoryConditions({ historyField }: Table, historyStart: CalendarDate): RawBuilder<unknown>[] {
  return historyField ? [sql`${sql.ref(historyField)} >= ${historyStart}`] : [];
}
