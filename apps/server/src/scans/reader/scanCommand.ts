import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { matchScanRows } from '@alliance/core/scans/matchScanRows';
import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import { SCAN_KINDS, ScanKindSchema, type ScanKind } from '@alliance/core/scans/reading';
import sharp from 'sharp';
import * as v from 'valibot';
import type { ScanReader } from '../scanReader.ts';
import { createOcrScanReader } from './ocrScanReader.ts';

const USAGE = `Usage: npm run -s scan -- --kind KIND [--roster NAMES_FILE] [--tag TAG] IMAGE...
KIND is one of: ${SCAN_KINDS.join(', ')}. NAMES_FILE has one name a line.`;

/** Each member's id is their name. */
async function loadRoster(rosterPath: string | undefined, allianceTag: string | undefined): Promise<ScanRoster> {
  const text = rosterPath === undefined ? '' : await readFile(rosterPath, 'utf8');
  const names = text.split('\n').map((line) => line.trim());
  const members = [...new Set(names)].filter((name) => name !== '').map((name) => ({ id: name, name, aliases: [] }));
  return { allianceTag: allianceTag ?? null, members, corrections: [] };
}

async function printScan(reader: ScanReader, imagePath: string, kind: ScanKind, roster: ScanRoster): Promise<void> {
  const image = await readFile(imagePath);
  const startTime = performance.now();
  const { rows, outcome } = await reader.read(image, kind, { roster });
  const matchedRows = matchScanRows(rows, roster);
  console.log(
    JSON.stringify({
      image: imagePath,
      durationMs: Math.round(performance.now() - startTime),
      ...(outcome && { result: outcome.result, ownScore: outcome.ownScore, opponentScore: outcome.opponentScore }),
      rows: matchedRows.map(({ name, tag, value, label, confidence, position, isPinned, memberId }) => ({
        name,
        tag,
        value,
        label,
        confidence,
        position,
        isPinned,
        matchedName: memberId,
      })),
    }),
  );
}

function reportError(error: unknown, prefix = ''): void {
  console.error(prefix + (error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}

async function runScanCommand(): Promise<void> {
  const { values, positionals: imagePaths } = parseArgs({
    options: { kind: { type: 'string' }, roster: { type: 'string' }, tag: { type: 'string' } },
    allowPositionals: true,
  });
  const { kind } = values;
  if (!v.is(ScanKindSchema, kind) || imagePaths.length === 0) throw new Error(USAGE);
  const roster = await loadRoster(values.roster, values.tag);

  const reader = createOcrScanReader();
  try {
    // Reading a blank image starts the pool, so that `durationMs` excludes start-up.
    const blankImage = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    await reader.read(blankImage, kind);
    for (const imagePath of imagePaths) {
      await printScan(reader, imagePath, kind, roster).catch((error: unknown) => reportError(error, `${imagePath}: `));
    }
  } finally {
    await reader.close();
  }
}

await runScanCommand().catch(reportError);
