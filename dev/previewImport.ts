/** Prints what the app's import would add to an empty alliance: `npm run -s import:preview -- FILE`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isPowerMetric } from '@alliance/core/contributions/metrics';
import type { ValueChange } from '@alliance/core/imports/compareRows';
import { detectLayout, findBestSheetIndex } from '@alliance/core/imports/detectLayout';
import { findColumnIndex } from '@alliance/core/imports/layout';
import { previewImport, type PreviewEntry } from '@alliance/core/imports/previewImport';
import { getCellReference, getCellText, type Sheet } from '@alliance/core/imports/sheet';
import { RANKS } from '@alliance/core/members/ranks';
import { RecordSet } from '@alliance/core/records/RecordSet';
import { Refusal } from '@alliance/core/records/refusal';
import { DEFAULT_RESET_TIME, getGameDay } from '@alliance/core/time/gameTime';
import { systemClock } from '@alliance/core/time/timestamp';
import { readSpreadsheet } from '@alliance/server/spreadsheets/readSpreadsheet';
import maxBy from 'lodash/maxBy.js';
import * as v from 'valibot';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--sheet NAME] [--date-order dayFirst|monthFirst]';

const ArgumentsSchema = v.object({
  positionals: v.strictTuple([v.string()]),
  values: v.object({ sheet: v.optional(v.string()), 'date-order': v.optional(v.picklist(['dayFirst', 'monthFirst'])) }),
});
type Options = v.InferOutput<typeof ArgumentsSchema>['values'];

interface Report {
  readonly members: readonly object[];
  readonly formerMembers?: readonly object[];
  readonly errors: readonly object[];
}

function getLatestValue(changes: readonly ValueChange[], field: ValueChange['field']): number | null {
  const fieldChanges = changes.filter((change) => change.field === field);
  return maxBy(fieldChanges, (change) => ('date' in change ? change.date : ''))?.value ?? null;
}

function describeEntry({ name, sheetRank, changes }: PreviewEntry): object {
  const otherValues = changes
    .filter(({ field }) => !isPowerMetric(field))
    .map(({ previousValue: _previousValue, ...importValue }) => importValue);
  return {
    name,
    rank: sheetRank && RANKS.indexOf(sheetRank) + 1,
    totalPower: getLatestValue(changes, 'totalPower'),
    heroPower: getLatestValue(changes, 'heroPower'),
    ...(otherValues.length > 0 && { values: otherValues }),
  };
}

function createReport(sheets: readonly Sheet[], options: Options): Report {
  const currentTime = systemClock.getCurrentTime();
  const detectionOptions = { today: getGameDay(currentTime, DEFAULT_RESET_TIME), subject: null };
  const sheet = options.sheet
    ? sheets.find(({ name }) => name === options.sheet)
    : sheets[findBestSheetIndex(sheets, detectionOptions)];
  if (!sheet) return { members: [], errors: [{ code: 'sheetNotFound', sheets: sheets.map(({ name }) => name) }] };

  const detectedLayout = detectLayout(sheet, detectionOptions);
  const layout = { ...detectedLayout, dateOrder: options['date-order'] ?? detectedLayout.dateOrder };
  if (findColumnIndex(layout, 'name') === -1) return { members: [], errors: [{ code: 'nameColumnMissing' }] };

  const { entries, problems } = previewImport(new RecordSet(), sheet, layout, {
    actor: { memberId: '', rank: 'R5' },
    currentTime,
    defaultDate: detectionOptions.today,
    eventId: null,
    addsMembers: true,
    decisions: new Map(),
  });
  const formerMembers = entries.filter((entry) => entry.isFormer).map(describeEntry);
  const errors = problems.map((problem) => ({
    row: problem.rowIndex + 1,
    cell: getCellReference(problem),
    text: getCellText(sheet.rows[problem.rowIndex]?.[problem.columnIndex]),
    code: problem.code,
  }));
  return {
    members: entries.filter((entry) => !entry.isFormer).map(describeEntry),
    ...(formerMembers.length > 0 && { formerMembers }),
    errors: entries.length + errors.length === 0 ? [{ code: 'sheetEmpty' }] : errors,
  };
}

async function previewFile(filePath: string, options: Options): Promise<Report> {
  // npm runs scripts in the project's root and names the caller's directory in INIT_CWD.
  const contentBase64 = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'base64');
  try {
    return createReport(await readSpreadsheet({ fileName: path.basename(filePath), contentBase64 }), options);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { members: [], errors: [{ code: error.code, ...error.values }] };
  }
}

try {
  const parsedArguments = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const result = v.safeParse(ArgumentsSchema, parsedArguments);
  if (!result.success) throw new Error(USAGE);
  const report = await previewFile(result.output.positionals[0], result.output.values);
  console.log(JSON.stringify(report, null, 2));
  if (report.members.length === 0 && report.errors.length > 0) process.exitCode = 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
