import type { Change } from './ChangeSet.ts';
import type { RecordKey, RecordView } from './recordStore.ts';
import { getRecordKey, type StoredRecord, type Table } from './table.ts';

type Index = Map<unknown, Set<StoredRecord>>;

interface TableContents {
  readonly recordsByKey: Map<string, StoredRecord>;
  /** An index is built by the first query on its field, which keeps loading cheap. */
  readonly indexesByField: Map<string, Index>;
}

/** An alliance's records in memory. The casts hold because records are stored under their own table. */
export class RecordSet implements RecordView {
  private readonly contentsByTable = new Map<Table, TableContents>();

  get<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): R | undefined {
    return this.getContents(table).recordsByKey.get(getRecordKey(table, key)) as R | undefined;
  }

  list<R extends StoredRecord>(table: Table<R>): readonly R[] {
    return [...this.getContents(table).recordsByKey.values()] as R[];
  }

  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): readonly R[] {
    return [...(this.getIndex(table, field).get(value) ?? [])] as R[];
  }

  apply(changes: readonly Change[]): void {
    for (const { table, fields, isDeleted } of changes) {
      const { recordsByKey, indexesByField } = this.getContents(table);
      const key = getRecordKey(table, fields);
      const previousRecord = recordsByKey.get(key);
      for (const [field, index] of indexesByField) {
        if (previousRecord) index.get(previousRecord[field])?.delete(previousRecord);
        if (!isDeleted) addToIndex(index, field, fields);
      }
      if (isDeleted) recordsByKey.delete(key);
      else recordsByKey.set(key, fields);
    }
  }

  private getContents(table: Table): TableContents {
    let contents = this.contentsByTable.get(table);
    if (!contents) {
      contents = { recordsByKey: new Map(), indexesByField: new Map() };
      this.contentsByTable.set(table, contents);
    }
    return contents;
  }

  private getIndex(table: Table, field: string): Index {
    const { recordsByKey, indexesByField } = this.getContents(table);
    let index = indexesByField.get(field);
    if (!index) {
      index = new Map();
      for (const record of recordsByKey.values()) addToIndex(index, field, record);
      indexesByField.set(field, index);
    }
    return index;
  }
}

function addToIndex(index: Index, field: string, record: StoredRecord): void {
  const records = index.get(record[field]);
  if (records) records.add(record);
  else index.set(record[field], new Set([record]));
}
