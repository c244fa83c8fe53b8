import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createOcrScanReader } from '@alliance/server/scans/reader/ocrScanReader';
import sharp from 'sharp';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { drawLeaderboard } from './drawLeaderboard.ts';

const image = await drawLeaderboard('vs', [{ name: 'Kestrel', value: 21_450_600 }]);

describe('reader', () => {
  const reader = createOcrScanReader();
  afterAll(() => reader.close());

  test.each([
    ['text', Buffer.from('not an image')],
    ['a truncated PNG', image.subarray(0, 2000)],
  ])('rejects %s', async (_, bytes) => {
    await expect(reader.read(bytes, 'vs')).rejects.toThrow('Reading an image of kind vs failed');
  });

  test.each([
    [1, 1],
    [4000, 3],
    [3, 4000],
  ])('finds no rows in a blank image of %i by %i pixels', async (width, height) => {
    const blankImage = await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .png()
      .toBuffer();

    expect(await reader.read(blankImage, 'vs')).toMatchObject({ rows: [] });
  });

  test('rejects a running read with the reason of its signal, and goes on with the next', async () => {
    const controller = new AbortController();
    const precedingRead = reader.read(image, 'vs');
    const abortedRead = reader.read(image, 'vs', { signal: controller.signal });
    const queuedRead = reader.read(image, 'vs');
    await precedingRead;

    controller.abort(new Error('Timeout of the test'));

    await expect(abortedRead).rejects.toThrow('Timeout of the test');
    expect(await queuedRead).toMatchObject({ rows: [{ value: 21_450_600 }] });
  });

  test('rejects unfinished reads when it is closed', async () => {
    const closingReader = createOcrScanReader();
    const rejection = expect(closingReader.read(image, 'vs')).rejects.toThrow('The scan reader is closed');

    await closingReader.close();

    await rejection;
  });
});

describe('npm run scan', () => {
  const runScan = (scanArguments: string[]): Promise<{ stdout: string }> =>
    promisify(execFile)('npm', ['run', '-s', 'scan', '--', ...scanArguments]);

  test('prints one JSON line for an image', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'scan-command-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const [imagePath, rosterPath] = [path.join(directory, 'vs.png'), path.join(directory, 'roster.txt')];
    await Promise.all([writeFile(imagePath, image), writeFile(rosterPath, 'Pim\r\nKestrel\r\n')]);

    const { stdout } = await runScan(['--kind', 'vs', '--roster', rosterPath, imagePath]);

    expect(JSON.parse(stdout)).toMatchObject({
      image: imagePath,
      rows: [{ matchedName: 'Kestrel', value: 21_450_600 }],
    });
  });

  test('lists the kinds when the kind is unknown', async () => {
    await expect(runScan(['--kind', 'kills', 'a.png'])).rejects.toThrow('KIND is one of: participants, resultsMail');
  });
});
