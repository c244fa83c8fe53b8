import { mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { FOREIGN_LANGUAGES } from './languages.ts';

/**
 * Creates a temporary directory with a link to each language's data and returns its path. A Tesseract worker has one
 * `langPath` for all its languages, but each language is a package of its own.
 */
export async function createLanguageDirectory(): Promise<string> {
  const languageDirectory = await mkdtemp(path.join(tmpdir(), 'scan-languages-'));
  for (const language of ['eng', ...FOREIGN_LANGUAGES]) {
    const fileName = `${language}.traineddata.gz`;
    const dataUrl = import.meta.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
    await symlink(fileURLToPath(dataUrl), path.join(languageDirectory, fileName));
  }
  return languageDirectory;
}
