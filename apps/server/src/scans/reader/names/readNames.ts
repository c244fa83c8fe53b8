import { createNameMatcher, type ScannedName, type ScanRoster } from '@alliance/core/scans/nameMatcher';
import uniq from 'lodash/uniq.js';
import { FOREIGN_LANGUAGES, LANGUAGE_GROUPS, usesScript, type ForeignLanguage } from '../ocr/languages.ts';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import type { Box } from '../pixels/box.ts';
import { extractInk } from '../pixels/ink.ts';
import type { RgbImage } from '../pixels/rgbImage.ts';
import { NameCell, type NameAttempt } from './NameCell.ts';
import { getPlausibility, hasRepeatedSpelling, isClear } from './spellings.ts';

export interface NameReading extends ScannedName {
  /** A match of these spellings must be reviewed. */
  readonly isNameDoubtful: boolean;
}

export const ENGLISH_RENDERINGS: readonly [NameAttempt, ...NameAttempt[]] = [
  { padding: 0.25, aspect: 0.78, gamma: 1.5 },
  { padding: 0.25, aspect: 0.95, gamma: 1.5, isRaw: true },
  { padding: 0.35, aspect: 0.7, gamma: 1, isRaw: true, isTagCropped: true, isRestricted: true },
  { padding: 0.15, aspect: 0.9, gamma: 2.5, isRestricted: true },
  { padding: 0.4, aspect: 1.1, gamma: 1, isTagCropped: true },
  { padding: 0.45, aspect: 0.85, gamma: 1.8, isRaw: true, isRestricted: true },
  { padding: 0.15, aspect: 0.65, gamma: 1.5, spacing: 3, isTagCropped: true, isRestricted: true },
];
/** The number of renderings that every unmatched name gets. */
const BASE_RENDERING_COUNT = 2;

/** The game's fallback font for other scripts is thin. */
export const FOREIGN_RENDERING: Rendering = { padding: 0.15, aspect: 1, gamma: 0.9 };
const FURTHER_FOREIGN_RENDERINGS: readonly Rendering[] = [
  { padding: 0.08, aspect: 1, gamma: 1.2, isRaw: true },
  { padding: 0.28, aspect: 1.1, gamma: 0.7, isRaw: true },
  { padding: 0.25, aspect: 0.85, gamma: 1.5 },
];

/** A spelling above it is probably in the right script. */
const MIN_FINAL_PLAUSIBILITY = 0.85;

function getNearMemberIds({ spellings }: NameCell): string[] {
  return spellings.flatMap(({ memberId }) => memberId ?? []);
}

async function readEnglish(cell: NameCell): Promise<void> {
  for (const [index, rendering] of ENGLISH_RENDERINGS.entries()) {
    if (cell.isMatched || isClear(cell.spellings)) return;
    const looksLatin = !cell.isThin || getNearMemberIds(cell).length > 0 || hasRepeatedSpelling(cell.spellings);
    if (index >= BASE_RENDERING_COUNT && !looksLatin) return;
    await cell.readEnglish(rendering);
  }
}

/** Reads each of `cells` in the languages that `isNeeded` selects. A worker finishes one language before the next. */
async function readLanguages(
  cells: readonly NameCell[],
  renderings: readonly Rendering[],
  isNeeded: (cell: NameCell, language: ForeignLanguage) => boolean,
): Promise<void> {
  async function readCell(cell: NameCell, language: ForeignLanguage): Promise<void> {
    for (const rendering of renderings) {
      if (!cell.isMatched) await cell.readForeign(rendering, language);
    }
  }

  // `isNeeded` sees the spellings of earlier rounds only, not those of whichever worker finishes first.
  const cellsByLanguage = new Map(
    FOREIGN_LANGUAGES.map((language) => [language, cells.filter((cell) => isNeeded(cell, language))]),
  );
  await Promise.all(
    LANGUAGE_GROUPS.map(async (languages) => {
      for (const language of languages) {
        await Promise.all((cellsByLanguage.get(language) ?? []).map((cell) => readCell(cell, language)));
      }
    }),
  );
}

function toNameReading(cell: NameCell): NameReading {
  const spellings = cell.listRankedSpellings();
  const [name = '', ...alternativeNames] = uniq(spellings.map((spelling) => spelling.name));
  const tag = spellings.find((spelling) => spelling.tag !== null)?.tag ?? null;
  return { name, alternativeNames, tag, isNameDoubtful: cell.isDoubtful };
}

/** Reads the name in each of `boxes`, with more renderings and languages for those that `roster` does not confirm. */
export async function readNames(
  engine: OcrEngine,
  image: RgbImage,
  boxes: readonly Box[],
  roster: ScanRoster,
): Promise<NameReading[]> {
  const context = {
    engine,
    roster,
    matchName: createNameMatcher({ ...roster, allianceTag: null }),
  };
  const inks = await Promise.all(boxes.map((box) => extractInk(image, box, 'solid')));
  const cells = inks.map((ink) => new NameCell(context, ink));
  await Promise.all(cells.map(readEnglish));

  const isRosterLanguage = (language: ForeignLanguage, memberIds?: readonly string[]): boolean =>
    roster.members.some(({ id, name }) => (memberIds?.includes(id) ?? true) && usesScript(name, language));

  // First the scripts of the member whom the name resembles, or else of the whole roster.
  await readLanguages(cells, [FOREIGN_RENDERING], (cell, language) => {
    const nearMemberIds = getNearMemberIds(cell);
    if (nearMemberIds.length === 0)
      return isRosterLanguage(language) && (language === 'ukr' || !isClear(cell.spellings));
    return isRosterLanguage(language, nearMemberIds) || (language === 'jpn' && !isClear(cell.spellings));
  });
  // Then the other scripts, for a new member's spelling. Cyrillic can pass for Latin.
  await readLanguages(cells, [FOREIGN_RENDERING], (cell, language) => {
    if (isRosterLanguage(language) || getNearMemberIds(cell).length > 0) return false;
    const [best] = cell.listRankedSpellings();
    if (best === undefined) return true;
    if (best.language !== 'eng') return getPlausibility(best, cell.spellings, cell.isThin) < MIN_FINAL_PLAUSIBILITY;
    return language === 'ukr' || cell.isThin || !hasRepeatedSpelling(cell.spellings);
  });
  // Finally, more renderings in the most promising language.
  await readLanguages(cells, FURTHER_FOREIGN_RENDERINGS, (cell, language) => {
    const best = cell.listRankedSpellings().find((spelling) => spelling.language !== 'eng');
    return (
      best?.language === language && (best.memberId !== null || getPlausibility(best, cell.spellings, cell.isThin) > 0)
    );
  });
  return cells.map(toNameReading);
}
