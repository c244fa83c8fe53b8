import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithMessage } from '../../dev/localDatabase.ts';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of Chromium, or ends the process with one line of advice. */
export function requireChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return (
    candidates.find(existsSync) ??
    exitWithMessage('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
  );
}
