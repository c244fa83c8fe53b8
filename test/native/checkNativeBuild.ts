import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { EXPO_CLI_PATH } from '../../dev/previewFiles.ts';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const UNSHIPPED_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|test|bench|apps\/server|packages\/core\/src\/testing)\//;

const SourceMapSchema = v.pipe(v.string(), v.parseJson(), v.object({ sources: v.array(v.string()) }));

function runExpo(...args: string[]): void {
  const env = { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_NO_GIT_STATUS: '1' };
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], { cwd: APP_DIRECTORY, stdio: 'inherit', env });
}

/** Generates both native projects, which runs every config plugin, and removes them unless they existed before. */
function checkPrebuild(): void {
  const manifestPath = path.join(APP_DIRECTORY, 'package.json');
  const manifest = readFileSync(manifestPath);
  const newDirectories = PLATFORMS.map((platform) => path.join(APP_DIRECTORY, platform)).filter(
    (directory) => !existsSync(directory),
  );
  try {
    runExpo('prebuild', '--no-install');
    for (const pattern of ['ios/*.xcodeproj/project.pbxproj', 'android/app/src/main/AndroidManifest.xml']) {
      assert.equal(globSync(pattern, { cwd: APP_DIRECTORY }).length, 1, `Prebuild did not generate ${pattern}`);
    }
  } finally {
    // Prebuild adds scripts to the manifest.
    writeFileSync(manifestPath, manifest);
    for (const directory of newDirectories) rmSync(directory, { recursive: true, force: true });
  }
}

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(path.join(APP_DIRECTORY, `dist/_expo/static/js/${platform}/*.hbc`));
  assert.ok(bundlePath, `The export has no Hermes bundle for ${platform}`);
  const bytecode = readFileSync(bundlePath);
  assert.equal(bytecode.subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER, `${bundlePath} is not Hermes bytecode`);

  const { sources } = v.parse(SourceMapSchema, readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(
    sources.includes('/packages/core/src/records/command.ts'),
    'Source paths are not relative to the repository root',
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of Hermes bytecode from ${sources.length} modules`,
  );
}

checkPrebuild();
runExpo('export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform]));
PLATFORMS.forEach(checkBundle);
