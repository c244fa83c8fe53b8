import { execFileSync } from 'node:child_process';
import { copyWasmFiles, DEV_APP_DIRECTORY, EXPO_CLI_PATH, PREVIEW_BUILD_DIRECTORY } from './previewFiles.ts';

copyWasmFiles();
execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_BUILD_DIRECTORY],
  {
    cwd: DEV_APP_DIRECTORY,
    stdio: 'inherit',
  },
);
