import { randomUUID } from 'node:crypto';
import { queryMaintenanceDatabase } from '../../dev/localDatabase.ts';

/** Creates a throw-away database, as a copy of `templateName` when given, and returns its name. */
export async function createTestDatabase(templateName = 'template0'): Promise<string> {
  const name = `alliance_test_${randomUUID().replaceAll('-', '')}`;
  await queryMaintenanceDatabase(`create database ${name} template ${templateName} encoding 'UTF8'`);
  return name;
}

export async function dropTestDatabase(name: string): Promise<void> {
  await queryMaintenanceDatabase(`drop database ${name} with (force)`);
}
