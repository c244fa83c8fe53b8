import pick from 'lodash/pick.js';
import { ChangeSet } from './ChangeSet.ts';
import type { RecordKey, RecordSource, RecordStore } from './recordStore.ts';
import { Refusal } from './refusal.ts';
import type { StoredRecord, Table } from './table.ts';

/** Collects writes in `changeSet` without touching `source`, so a command that throws leaves nothing to undo. */
export class BufferedStore implements RecordStore {
  readonly changeSet = new ChangeSet();
  private readonly source: RecordSource;

  constructor(source: RecordSource) {
    this.source = source;
  }

  async get<R extends StoredRecord, K extends string>(
    table: Table<R, K>,
    key: RecordKey<R, K>,
  ): Promise<R | undefined> {
    return this.changeSet.hasChange(table, key) ? this.changeSet.getRecord(table, key) : this.source.get(table, key);
  }

  async getOrThrow<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): Promise<R> {
    const record = await this.get(table, key);
    if (!record) throw new Refusal('notFound', { table: table.name });
    return record;
  }

  async list<R extends StoredRecord>(table: Table<R>): Promise<readonly R[]> {
    return this.changeSet.mergeInto(table, await this.source.list(table));
  }

  async listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): Promise<readonly R[]> {
    const baseRecords = await this.source.listBy(table, field, value);
    return this.changeSet.mergeInto(table, baseRecords, (record) => record[field] === value);
  }

  put<R extends StoredRecord>(table: Table<R>, record: NoInfer<R>): void {
    this.changeSet.add([{ table, fields: record, isDeleted: false }]);
  }

  delete<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): void {
    const keyFields: StoredRecord = pick<StoredRecord>(key, table.keyFields);
    this.changeSet.add([{ table, fields: keyFields, isDeleted: true }]);
  }
}
