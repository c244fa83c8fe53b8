import isEqual from 'lodash/isEqual.js';
import uniq from 'lodash/uniq.js';
import type { ChangeSet } from '../records/ChangeSet.ts';
import type { RecordKey, RecordSource } from '../records/recordStore.ts';
import { getRecordKey, type StoredRecord, type Table } from '../records/table.ts';
import type { FieldChange, FieldValue } from './tables.ts';

export interface RecordDiff<TRecord> {
  /** Undefined for a new record. */
  readonly before: TRecord | undefined;
  /** Undefined for a deleted record. */
  readonly after: TRecord | undefined;
  /** `after`, or `before` for a deleted record. */
  readonly latest: TRecord;
}

/** Compares an unsaved write with the stored records. A table that the write leaves alone costs no query. */
export class WriteDiff {
  private readonly storedRecords: RecordSource;
  private readonly changeSet: ChangeSet;

  constructor(storedRecords: RecordSource, changeSet: ChangeSet) {
    this.storedRecords = storedRecords;
    this.changeSet = changeSet;
  }

  /** Returns the record as the write leaves it. */
  async get<R extends StoredRecord, K extends string>(
    table: Table<R, K>,
    key: RecordKey<R, K>,
  ): Promise<R | undefined> {
    if (this.changeSet.hasChange(table, key)) return this.changeSet.getRecord(table, key);
    return this.storedRecords.get(table, key);
  }

  /** Takes one query per distinct value of `keyField`, which defaults to the first key field of `table`. */
  async list<R extends StoredRecord, K extends string>(
    table: Table<R, K>,
    keyField?: NoInfer<K>,
  ): Promise<RecordDiff<R>[]> {
    const keys = this.changeSet.listKeys(table);
    const storedRecords = await this.listStoredRecords(table, keys, keyField);
    const storedRecordsByKey = new Map(storedRecords.map((record) => [getRecordKey(table, record), record]));
    return keys.flatMap((key) => {
      const before = storedRecordsByKey.get(getRecordKey(table, key));
      const after = this.changeSet.getRecord(table, key);
      const latest = after ?? before;
      return latest && !isEqual(before, after) ? [{ before, after, latest }] : [];
    });
  }

  private async listStoredRecords<R extends StoredRecord>(
    table: Table<R>,
    keys: readonly StoredRecord[],
    keyField: string | undefined,
  ): Promise<readonly R[]> {
    if (keys.length === 0) return [];
    const field = keyField ?? table.keyFields[0];
    if (field === undefined) return this.storedRecords.list(table);
    const records: R[] = [];
    for (const value of uniq(keys.map((key) => String(key[field])))) {
      records.push(...(await this.storedRecords.listBy(table, field, value)));
    }
    return records;
  }
}

/** Returns a change for each of `fields` whose value differs. */
export function listFieldChanges<TField extends FieldChange['field']>(
  { before, after }: RecordDiff<Record<NoInfer<TField>, FieldValue>>,
  fields: readonly TField[],
): FieldChange[] {
  return fields
    .map((field) => ({ field, previousValue: before?.[field] ?? null, newValue: after?.[field] ?? null }))
    .filter(({ previousValue, newValue }) => previousValue !== newValue);
}
