import { allianceProfiles } from '@alliance/core/alliance/tables';
import { EXPORT_TABLES, ExportRequestSchema, type ExportRequest } from '@alliance/core/exports/exportTables';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, SpreadsheetUploadSchema } from '@alliance/core/imports/sheet';
import { requireOfficer } from '@alliance/core/members/ranks';
import { members } from '@alliance/core/members/tables';
import { RecordSet } from '@alliance/core/records/RecordSet';
import { parseInput } from '@alliance/core/records/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getActor, getCaller } from '../auth/actors.ts';
import type { Database } from '../database/database.ts';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import { createRateLimit } from '../http/rateLimit.ts';
import type { ServerContext } from '../serverContext.ts';
import { createExportFiles } from './createExportFiles.ts';
import { readSpreadsheetInWorker } from './readSpreadsheetInWorker.ts';

/** Leaves room for Base64 and JSON escapes, so that a file just over the limit gets the refusal that states it. */
const MAX_UPLOAD_BODY_BYTES = 2 * MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

export function registerSpreadsheetRoutes(app: FastifyInstance, context: ServerContext): void {
  const consumeRateLimit = createRateLimit(context.pool, { name: 'spreadsheets', requestCount: 30, windowMinutes: 5 });

  /** Returns the id of the alliance in which the caller is an officer. */
  async function authorizeOfficer(request: FastifyRequest): Promise<string> {
    const caller = await getCaller(context, request);
    requireOfficer(await getActor(context.database, caller));
    await consumeRateLimit(caller.userId);
    return caller.allianceId;
  }

  // Nothing is stored: the phone previews the cells and saves them with the importRecords command.
  app.post('/alliances/:allianceId/spreadsheets', { bodyLimit: MAX_UPLOAD_BODY_BYTES }, async (request, reply) => {
    await authorizeOfficer(request);
    const json = await readSpreadsheetInWorker(parseInput(SpreadsheetUploadSchema, request.body));
    return reply.type('application/json').send(json);
  });

  app.get('/alliances/:allianceId/spreadsheets', async (request) => {
    const allianceId = await authorizeOfficer(request);
    const exportRequest = parseInput(ExportRequestSchema, request.query);
    const view = await loadExportRecords(context.database, allianceId, exportRequest);
    return { files: createExportFiles(view, exportRequest, context.clock.getCurrentTime()) };
  });
}

function loadExportRecords(database: Database, allianceId: string, request: ExportRequest): Promise<RecordSet> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const source = new PostgresRecordSource(transaction, allianceId);
      const view = new RecordSet();
      for (const table of [allianceProfiles, members, ...EXPORT_TABLES[request.table].sourceTables]) {
        const records = await (request.since ? source.listSince(table, request.since) : source.list(table));
        view.apply(records.map((fields) => ({ table, fields, isDeleted: false })));
      }
      return view;
    });
}
