import type * as v from 'valibot';

export type StoredRecord = Readonly<Record<string, unknown>>;

/**
 * Who receives a table's records. A record is sent whole or not at all, so secrets go in a `server` table.
 * The owner of an `owner` or `ownerAndOfficers` record is the member in its `memberId` key field.
 */
export type Readers = 'alliance' | 'officers' | 'owner' | 'ownerAndOfficers' | 'server';

export interface Table<
  TRecord extends StoredRecord = StoredRecord,
  TKeyField extends string = string,
  TIndexField extends string = string,
> {
  /** The snake_case form of `name` is the PostgreSQL table. */
  readonly name: string;
  /** Lists every stored and outgoing field. */
  readonly schema: v.GenericSchema<unknown, TRecord>;
  readonly keyFields: readonly TKeyField[];
  /** The fields that `listBy` accepts. */
  readonly indexFields: readonly TIndexField[];
  readonly readers: Readers;
  /** A date field. Records dated before a phone's history window load on demand. Omit it to sync every record. */
  readonly historyField?: string;
}

export function defineTable<
  TRecord extends StoredRecord,
  TKeyField extends keyof TRecord & string = never,
  TIndexField extends keyof TRecord & string = never,
>(
  table: Table<TRecord, TKeyField, TIndexField> & { historyField?: keyof TRecord },
): Table<TRecord, TKeyField, TIndexField> {
  const hasOwner = table.readers === 'owner' || table.readers === 'ownerAndOfficers';
  const keyFields: readonly string[] = table.keyFields;
  // With the owner in the key, an update can never make a record invisible to a phone that holds it.
  if (hasOwner && !keyFields.includes('memberId')) {
    throw new Error(`Table ${table.name} has readers "${table.readers}", so keyFields must include memberId`);
  }
  return table;
}

/** Returns the string that identifies a record within `table`. `fields` must hold every key field. */
export function getRecordKey(table: Table, fields: StoredRecord): string {
  return table.keyFields.map((field) => fields[field]).join('|');
}
