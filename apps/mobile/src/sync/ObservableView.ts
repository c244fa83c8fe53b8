import { ChangeSet, type Change } from '@alliance/core/records/ChangeSet';
import { OverlayView } from '@alliance/core/records/OverlayView';
import { RecordSet } from '@alliance/core/records/RecordSet';
import type { RecordKey, RecordView } from '@alliance/core/records/recordStore';
import type { StoredRecord, Table } from '@alliance/core/records/table';
import { TABLES } from '@alliance/core/registry/tables';
import { createAtom, runInAction } from 'mobx';

/**
 * The confirmed records with the queue's predictions on top. MobX observes one atom per table,
 * because making each record observable multiplies load time.
 */
export class ObservableView implements RecordView {
  private confirmedRecords = new RecordSet();
  private overlay = new OverlayView(this.confirmedRecords, new ChangeSet());
  private readonly atomsByTable = new Map(TABLES.map((table) => [table, createAtom(table.name)]));

  /** The server's records, without predictions. */
  get confirmed(): RecordView {
    return this.confirmedRecords;
  }

  get<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): R | undefined {
    this.observeTable(table);
    return this.overlay.get(table, key);
  }

  list<R extends StoredRecord>(table: Table<R>): readonly R[] {
    this.observeTable(table);
    return this.overlay.list(table);
  }

  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): readonly R[] {
    this.observeTable(table);
    return this.overlay.listBy(table, field, value);
  }

  /** Returns whether a queued command writes or deletes the record with `key`. */
  isPending<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): boolean {
    this.observeTable(table);
    return this.overlay.changeSet.hasChange(table, key);
  }

  /** Returns whether a queued command changes a record of `table` whose written or key fields satisfy `isMatch`. */
  hasPendingChange(table: Table, isMatch: (fields: StoredRecord) => boolean): boolean {
    this.observeTable(table);
    return this.overlay.changeSet.listChanges().some((change) => change.table === table && isMatch(change.fields));
  }

  addPredictions(changes: readonly Change[]): void {
    this.overlay.changeSet.add(changes);
    this.reportChanged(changes.map((change) => change.table));
  }

  applyDelta(changes: readonly Change[], predictions: ChangeSet): void {
    const changedTables = [
      ...changes.map((change) => change.table),
      ...this.overlay.changeSet.listTables(),
      ...predictions.listTables(),
    ];
    this.confirmedRecords.apply(changes);
    this.overlay = new OverlayView(this.confirmedRecords, predictions);
    this.reportChanged(changedTables);
  }

  replace(confirmedRecords: RecordSet, predictions: ChangeSet): void {
    this.confirmedRecords = confirmedRecords;
    this.overlay = new OverlayView(confirmedRecords, predictions);
    this.reportChanged(TABLES);
  }

  private observeTable(table: Table): void {
    this.atomsByTable.get(table)?.reportObserved();
  }

  private reportChanged(tables: readonly Table[]): void {
    runInAction(() => new Set(tables).forEach((table) => this.atomsByTable.get(table)?.reportChanged()));
  }
}
