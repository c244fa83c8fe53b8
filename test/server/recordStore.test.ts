import { randomUUID } from 'node:crypto';
import { createMember } from '@alliance/core/members/membership';
import { members, type Member } from '@alliance/core/members/tables';
import type { RecordStore } from '@alliance/core/records/recordStore';
import { TABLES } from '@alliance/core/registry/tables';
import { TestAlliance } from '@alliance/core/testing/TestAlliance';
import { writeAlliance } from '@alliance/server/sync/writeAlliance';
import { sql } from 'kysely';
import snakeCase from 'lodash/snakeCase.js';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLeader } from '../support/alliances.ts';
import { startFileServer } from '../support/startFileServer.ts';

/** Runs `operation` as one transaction. */
type RunTransaction = (operation: (records: RecordStore) => Promise<void>) => Promise<void>;

const server = await startFileServer();

const ALLIANCE_FACTORIES: Record<string, () => Promise<RunTransaction>> = {
  async memory() {
    const alliance = new TestAlliance();
    return (operation) => alliance.write(({ records }) => operation(records));
  },
  async postgres() {
    const { allianceId } = await createLeader(server);
    return (operation) => writeAlliance(server.context, allianceId, ({ records }) => operation(records));
  },
};

describe.each(Object.entries(ALLIANCE_FACTORIES))('RecordStore on %s', (_name, createAlliance) => {
  const member: Member = {
    ...createMember({ id: randomUUID(), name: `O'Neil "🐺" \\ {x}`, rank: 'R2' }, '2027-01-11T10:00:00.123Z'),
    aliases: ['별빛늑대', 'a,b', 'NULL'],
    status: 'left',
    totalPower: 999_999_999_999,
    totalPowerDate: '2027-01-11',
    heroPower: 0,
  };
  let runTransaction: RunTransaction;

  beforeEach(async () => {
    runTransaction = await createAlliance();
    await runTransaction(async (records) => records.put(members, member));
  });

  test('returns a committed record unchanged', () =>
    runTransaction(async (records) => expect(await records.get(members, member)).toEqual(member)));

  test('refuses a missing record with notFound', () =>
    runTransaction((records) =>
      expect(records.getOrThrow(members, { id: randomUUID() })).rejects.toMatchObject({ code: 'notFound' }),
    ));

  test('lists by the updated value of an indexed field before the commit', () =>
    runTransaction(async (records) => {
      records.put(members, { ...member, status: 'active' });

      expect(await records.listBy(members, 'status', 'left')).toEqual([]);
    }));

  test('lists by the updated value of an indexed field after the commit', async () => {
    await runTransaction(async (records) => {
      await records.listBy(members, 'status', 'left');
      records.put(members, { ...member, status: 'active' });
    });

    await runTransaction(async (records) => expect(await records.listBy(members, 'status', 'left')).toEqual([]));
  });

  test('does not return a deleted record', async () => {
    await runTransaction(async (records) => records.delete(members, member));

    await runTransaction(async (records) => expect(await records.get(members, member)).toBeUndefined());
  });

  test('keeps nothing of a transaction that throws', async () => {
    const failedTransaction = runTransaction(async (records) => {
      records.delete(members, member);
      throw new Error('Command failed');
    });
    await expect(failedTransaction).rejects.toThrow('Command failed');

    await runTransaction(async (records) => expect(await records.get(members, member)).toEqual(member));
  });

  test('does not see the records of another alliance', async () => {
    const runOtherTransaction = await createAlliance();

    await runOtherTransaction(async (records) => expect(await records.get(members, member)).toBeUndefined());
  });
});

describe.each(TABLES)('the migration of $name', (table) => {
  const tableName = snakeCase(table.name);

  test('has the columns and nullability of the schema', async () => {
    const { entries } = v.parse(
      v.object({ entries: v.record(v.string(), v.object({ type: v.string() })) }),
      table.schema,
    );
    const expectedColumns = Object.entries(entries).map(
      ([field, { type }]) => `${snakeCase(field)} ${type === 'nullable' ? 'YES' : 'NO'}`,
    );

    const { rows } = await sql<{ description: string }>`
      select column_name || ' ' || is_nullable as description from information_schema.columns
      where table_schema = 'public' and table_name = ${tableName}
    `.execute(server.context.database);

    expect(rows.map((row) => row.description).sort()).toEqual(['alliance_id NO', ...expectedColumns].sort());
  });

  test('has alliance_id and the key fields as its primary key', async () => {
    const { rows } = await sql<{ name: string }>`
      select column_name as name from information_schema.key_column_usage
      where table_schema = 'public' and constraint_name = ${`${tableName}_pkey`} order by ordinal_position
    `.execute(server.context.database);

    expect(rows.map((row) => row.name)).toEqual(['alliance_id', ...table.keyFields.map((field) => snakeCase(field))]);
  });
});
