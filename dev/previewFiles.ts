import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const DEV_APP_DIRECTORY = path.join(import.meta.dirname, 'app');
export const PREVIEW_BUILD_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');
export const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

const WASM_MODULES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm-browser.wasm'];

/** The browser preview loads Skia and SQLite from its `public` directory. */
export function copyWasmFiles(): void {
  for (const specifier of WASM_MODULES) {
    copyFileSync(
      fileURLToPath(import.meta.resolve(specifier)),
      path.join(DEV_APP_DIRECTORY, 'public', path.basename(specifier)),
    );
  }
}
