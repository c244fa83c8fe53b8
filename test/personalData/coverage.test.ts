import { members } from '@alliance/core/members/tables';
import { listOwnedRecords, PERSONAL_DATA_RULES } from '@alliance/core/personalData/rules';
import { BufferedStore } from '@alliance/core/records/BufferedStore';
import { scores } from '@alliance/core/scores/tables';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { seedDemo } from '../../dev/demo/seedDemo.ts';
import { getDemoUser } from '../browser/Demo.ts';
import { listReferenceColumns } from '../support/listReferenceColumns.ts';
import { startFileServer } from '../support/startFileServer.ts';
import type { TestUser } from '../support/TestUser.ts';
import { listTablesContaining, requestDeletion, requestExport } from './accountRequests.ts';

const server = await startFileServer();

/** The tables that `deleteAccount` and `eraseAllianceData` handle by name. Add one only together with that code. */
const ACCOUNT_TABLE_NAMES = [
  'accountLinks',
  'emailCodes',
  'formerLinks',
  'kudosSenders',
  'pushTickets',
  'scanBatches',
  'sessions',
  'syncClients',
  'users',
];

async function listUncoveredTables(): Promise<string[]> {
  const coveredNames = [...ACCOUNT_TABLE_NAMES, ...PERSONAL_DATA_RULES.map(({ table }) => table.name)];
  const memberColumns = await listReferenceColumns(server, 'member');
  const userColumns = await listReferenceColumns(server, 'user');
  return [
    ...memberColumns.filter(({ tableName }) => !coveredNames.includes(tableName)),
    ...userColumns.filter(({ tableName }) => !ACCOUNT_TABLE_NAMES.includes(tableName)),
  ].map(({ tableName }) => tableName);
}

describe('the schema', () => {
  test('has no table with a member or user column that neither export nor deletion covers', async () => {
    expect(await listUncoveredTables()).toEqual([]);
  });

  test.each(['member_id uuid', 'owner uuid references users', 'contact_email text'])(
    'is reported for a new table with the column "%s"',
    async (column) => {
      const { database } = server.context;
      await sql`create table new_feature (${sql.raw(column)})`.execute(database);
      const uncoveredTables = await listUncoveredTables();
      await sql`drop table new_feature`.execute(database);

      expect(uncoveredTables).toContain('newFeature');
    },
  );
});

describe('deleting an officer of the demo alliance', () => {
  let user: TestUser;
  let records: BufferedStore;
  let exportedScores: unknown;
  let tablesWithName: string[];

  beforeAll(async () => {
    await seedDemo(server.context);
    user = await getDemoUser(server, 'officer');
    records = new BufferedStore(server.getRecords(user.allianceId));
    exportedScores = (await requestExport(user)).alliances[0]?.records.scores;
    tablesWithName = await listTablesContaining(server, 'Orla');
    await requestDeletion(user);
  }, 120_000);

  test('leaves the name in no table', async () => {
    expect(tablesWithName).toContain('public.members');
    expect(await listTablesContaining(server, 'Orla')).toEqual([]);
  });

  test('leaves the user id and e-mail address in no table', async () => {
    expect(await listTablesContaining(server, user.id)).toEqual([]);
    expect(await listTablesContaining(server, 'r4@example.com')).toEqual([]);
  });

  test('leaves no record of a table whose rule deletes', async () => {
    for (const rule of PERSONAL_DATA_RULES.filter(({ treatment }) => treatment !== 'exportAndKeep')) {
      expect(await listOwnedRecords(records, rule, user.memberId), rule.table.name).toEqual([]);
    }
  });

  test('leaves a "Former member" entry without aliases or power', async () => {
    expect(await records.get(members, { id: user.memberId })).toMatchObject({
      name: 'Former member',
      aliases: [],
      status: 'left',
      hasAccount: false,
      totalPower: null,
      heroPower: null,
    });
  });

  test('keeps every score', async () => {
    expect(exportedScores).not.toEqual([]);
    expect(await records.listBy(scores, 'memberId', user.memberId)).toEqual(exportedScores);
  });
});
