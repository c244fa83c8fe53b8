import { Refusal } from '@alliance/core/records/refusal';
import { observable, runInAction } from 'mobx';
import * as v from 'valibot';
import type { SqlDatabase, SqlStatement } from './syncServices.ts';

const DraftRowsSchema = v.array(v.object({ key: v.string(), json: v.pipe(v.string(), v.parseJson()) }));

/** Unsaved input and other values that stay on this phone. They survive a restart and end with the membership. */
export class DraftStore {
  private readonly database: SqlDatabase;
  private readonly onError: (refusal: Refusal) => void;
  private readonly valuesByKey = observable.map<string, unknown>([], { deep: false });

  constructor(database: SqlDatabase, onError: (refusal: Refusal) => void) {
    this.database = database;
    this.onError = onError;
  }

  async load(): Promise<void> {
    const rows = v.parse(DraftRowsSchema, await this.database.query({ sql: 'select key, json from drafts' }));
    runInAction(() => this.valuesByKey.replace(rows.map((row): [string, unknown] => [row.key, row.json])));
  }

  /** Returns undefined when there is no draft or it does not match `schema`. */
  get<TValue>(key: string, schema: v.GenericSchema<unknown, TValue>): TValue | undefined {
    const result = v.safeParse(schema, this.valuesByKey.get(key));
    return result.success ? result.output : undefined;
  }

  set(key: string, value: unknown): void {
    runInAction(() => this.valuesByKey.set(key, value));
    this.save({
      sql: 'insert or replace into drafts (key, json) values (?, ?)',
      parameters: [key, JSON.stringify(value)],
    });
  }

  delete(key: string): void {
    runInAction(() => this.valuesByKey.delete(key));
    this.save({ sql: 'delete from drafts where key = ?', parameters: [key] });
  }

  private save(statement: SqlStatement): void {
    this.database.runTransaction([statement]).catch(() => this.onError(new Refusal('storageFailed')));
  }
}
