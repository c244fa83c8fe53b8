import type { ChangeSet } from './ChangeSet.ts';
import type { RecordKey, RecordView } from './recordStore.ts';
import type { StoredRecord, Table } from './table.ts';

/** Reads `base` as if `changeSet` were applied to it. */
export class OverlayView implements RecordView {
  readonly changeSet: ChangeSet;
  private readonly base: RecordView;

  constructor(base: RecordView, changeSet: ChangeSet) {
    this.base = base;
    this.changeSet = changeSet;
  }

  get<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): R | undefined {
    return this.changeSet.hasChange(table, key) ? this.changeSet.getRecord(table, key) : this.base.get(table, key);
  }

  list<R extends StoredRecord>(table: Table<R>): readonly R[] {
    return this.changeSet.mergeInto(table, this.base.list(table));
  }

  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): readonly R[] {
    return this.changeSet.mergeInto(table, this.base.listBy(table, field, value), (record) => record[field] === value);
  }
}
