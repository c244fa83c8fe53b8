import { getRecordKey, type StoredRecord, type Table } from './table.ts';

export interface Change {
  readonly table: Table;
  /** The whole record, or at least its key fields when `isDeleted`. */
  readonly fields: StoredRecord;
  readonly isDeleted: boolean;
}

/** The latest change to each record. */
export class ChangeSet {
  private readonly changesByTable = new Map<Table, Map<string, Change>>();

  constructor(changes: readonly Change[] = []) {
    this.add(changes);
  }

  add(changes: readonly Change[]): void {
    for (const change of changes) {
      const changesByKey = this.changesByTable.get(change.table) ?? new Map<string, Change>();
      changesByKey.set(getRecordKey(change.table, change.fields), change);
      this.changesByTable.set(change.table, changesByKey);
    }
  }

  listChanges(): Change[] {
    return [...this.changesByTable.values()].flatMap((changesByKey) => [...changesByKey.values()]);
  }

  listTables(): Table[] {
    return [...this.changesByTable.keys()];
  }

  /** Returns at least the key fields of each changed record of `table`. */
  listKeys(table: Table): StoredRecord[] {
    return [...(this.changesByTable.get(table)?.values() ?? [])].map((change) => change.fields);
  }

  hasChange(table: Table, key: StoredRecord): boolean {
    return this.changesByTable.get(table)?.has(getRecordKey(table, key)) ?? false;
  }

  /** Returns the written record with `key`, or undefined when it is deleted or unchanged. */
  getRecord<R extends StoredRecord>(table: Table<R>, key: StoredRecord): R | undefined {
    const change = this.changesByTable.get(table)?.get(getRecordKey(table, key));
    // The entries under `table` were written as records of `table`.
    return change && !change.isDeleted ? (change.fields as R) : undefined;
  }

  /** Applies the changes to `baseRecords`, the result of a query whose condition is `isMatch`. */
  mergeInto<R extends StoredRecord>(
    table: Table<R>,
    baseRecords: readonly R[],
    isMatch: (record: StoredRecord) => boolean = () => true,
  ): readonly R[] {
    const changesByKey = this.changesByTable.get(table);
    if (!changesByKey) return baseRecords;
    const unchangedRecords = baseRecords.filter((record) => !changesByKey.has(getRecordKey(table, record)));
    const writtenRecords = [...changesByKey.values()]
      .filter((change) => !change.isDeleted && isMatch(change.fields))
      .map((change) => change.fields as R);
    return [...unchangedRecords, ...writtenRecords];
  }
}
