import type { StoredRecord, Table } from './table.ts';

export type RecordKey<TRecord, TKeyField extends string> = NoInfer<Pick<TRecord, TKeyField & keyof TRecord>>;

/** Synchronous reads, for screens and pure rules. List order is unspecified. */
export interface RecordView {
  get<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): R | undefined;
  list<R extends StoredRecord>(table: Table<R>): readonly R[];
  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): readonly R[];
}

/** The records underneath a `RecordStore`: PostgreSQL on the server, a `RecordView` on the phone. */
export interface RecordSource {
  get<R extends StoredRecord, K extends string>(
    table: Table<R, K>,
    key: RecordKey<R, K>,
  ): R | undefined | Promise<R | undefined>;
  list<R extends StoredRecord>(table: Table<R>): readonly R[] | Promise<readonly R[]>;
  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): readonly R[] | Promise<readonly R[]>;
}

/** What a command reads and writes. Reads include the command's own writes. List order is unspecified. */
export interface RecordStore {
  get<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): Promise<R | undefined>;
  /** Throws the `notFound` refusal when `table` has no record with `key`. */
  getOrThrow<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): Promise<R>;
  list<R extends StoredRecord>(table: Table<R>): Promise<readonly R[]>;
  listBy<R extends StoredRecord, I extends string>(
    table: Table<R, string, I>,
    field: NoInfer<I>,
    value: string,
  ): Promise<readonly R[]>;
  put<R extends StoredRecord>(table: Table<R>, record: NoInfer<R>): void;
  delete<R extends StoredRecord, K extends string>(table: Table<R, K>, key: RecordKey<R, K>): void;
}
