import { splitAllianceTag } from '@alliance/core/scans/allianceTag';
import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import {
  createNameMatcher,
  MATCH_CONFIDENCES,
  type NameMatcher,
  type ScannedName,
  type ScanRoster,
} from '@alliance/core/scans/nameMatcher';
import { CONFIDENCE_THRESHOLD } from '@alliance/core/scans/reading';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { FOREIGN_LANGUAGES, usesScript, type ForeignLanguage, type Language } from '../ocr/languages.ts';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import type { Box } from '../pixels/box.ts';
import type { Plane } from '../pixels/components.ts';
import { extractInk } from '../pixels/ink.ts';
import { cropColumns, findTagEnd } from '../pixels/inkSegments.ts';
import type { RgbImage } from '../pixels/rgbImage.ts';

const ENGLISH_RENDERINGS: readonly Rendering[] = [
  { padding: 0.25, aspect: 0.78, gamma: 1.5 },
  { padding: 0.25, aspect: 0.95, gamma: 1.5, isRaw: true },
  { padding: 0.35, aspect: 0.7, gamma: 1, isRaw: true },
  { padding: 0.15, aspect: 0.9, gamma: 2.5 },
  { padding: 0.35, aspect: 1.1, gamma: 1 },
  { padding: 0.15, aspect: 0.65, gamma: 1.5, isRaw: true },
];

/** The game's fallback font for other scripts is thin. */
const FOREIGN_RENDERINGS: readonly Rendering[] = [
  { padding: 0.15, aspect: 1, gamma: 0.9 },
  { padding: 0.08, aspect: 1, gamma: 1.2, isRaw: true },
  { padding: 0.28, aspect: 1.1, gamma: 0.7, isRaw: true },
];

/** Tesseract's confidence above which a spelling needs no other language. */
const MIN_CLEAR_CONFIDENCE = 0.8;

interface Spelling {
  readonly name: string;
  readonly tag: string | null;
  readonly language: Language;
  readonly ocrConfidence: number;
  readonly matchConfidence: number;
}

interface NameCell {
  readonly ink: Plane;
  readonly spellings: Spelling[];
}

interface NameContext {
  readonly engine: OcrEngine;
  readonly roster: ScanRoster;
  readonly matchName: NameMatcher;
}

async function addSpelling(
  { engine, roster, matchName }: NameContext,
  cell: NameCell,
  ink: Plane,
  rendering: Rendering,
  language: Language,
): Promise<void> {
  const { text, confidence } = await engine.recognizeLine(ink, rendering, { language });
  if (language !== 'eng' && !usesScript(text, language)) return;
  const { name: rawName, tag } = splitAllianceTag(text, roster.allianceTag);
  const name = cleanName(rawName);
  if (name === '') return;
  const match = matchName({ name, alternativeNames: [], tag });
  cell.spellings.push({ name, tag, language, ocrConfidence: confidence, matchConfidence: match.confidence });
}

/** Removes the stray marks that OCR adds at both ends, and the spaces that it puts between CJK characters. */
function cleanName(text: string): string {
  return text
    .replace(/^[\s'‘’"“`~«.,:;_-]+|[\s'‘’"”`.,:;_]+$/g, '')
    .replace(/(?<=[\u3040-\uD7AF]) +| +(?=[\u3040-\uD7AF])/g, '');
}

function isMatched({ spellings }: NameCell): boolean {
  const confidentSpellings = spellings.filter(({ matchConfidence }) => matchConfidence >= CONFIDENCE_THRESHOLD);
  // With a similar name on the roster, one reading can be the other member's by chance.
  return (
    confidentSpellings.length >= 2 ||
    confidentSpellings.some(({ matchConfidence }) => matchConfidence >= MATCH_CONFIDENCES.exact)
  );
}

/** Two confident readings agree, so more attempts would only give a stranger's name the chance to become a member's. */
function isClear({ spellings }: NameCell): boolean {
  const keys = spellings
    .filter(({ ocrConfidence }) => ocrConfidence >= MIN_CLEAR_CONFIDENCE)
    .map(({ name }) => getFoldedKey(name));
  return uniq(keys).length < keys.length;
}

const isResolved = (cell: NameCell): boolean => isMatched(cell) || isClear(cell);
const isNearMatch = ({ matchConfidence }: Spelling): boolean => matchConfidence > MATCH_CONFIDENCES.unmatched;

function cropTag({ ink, spellings }: NameCell): Plane {
  const hasTag = spellings.some(({ tag }) => tag !== null);
  return hasTag ? cropColumns(ink, findTagEnd(ink) ?? 0) : ink;
}

async function readEnglish(context: NameContext, cell: NameCell, renderings: readonly Rendering[]): Promise<void> {
  for (const rendering of renderings) {
    if (isResolved(cell)) return;
    await addSpelling(context, cell, cell.ink, rendering, 'eng');
  }
}

/** Goes on to further renderings only while `language` looks right for `cell`. */
async function readForeign(context: NameContext, cell: NameCell, language: ForeignLanguage): Promise<void> {
  const ink = cropTag(cell);
  for (const [index, rendering] of FOREIGN_RENDERINGS.entries()) {
    const isPromising = cell.spellings.some(
      (spelling) => spelling.language === language && (isNearMatch(spelling) || spelling.ocrConfidence >= 0.5),
    );
    if (isResolved(cell) || (index > 1 && !isPromising)) return;
    await addSpelling(context, cell, ink, rendering, language);
  }
}

function toScannedName({ spellings }: NameCell): ScannedName {
  const rankedSpellings = sortBy(spellings, [
    ({ matchConfidence }) => -matchConfidence,
    ({ ocrConfidence }) => -ocrConfidence,
  ]);
  const [name = '', ...alternativeNames] = uniq(rankedSpellings.map((spelling) => spelling.name));
  return { name, alternativeNames, tag: rankedSpellings.find(({ tag }) => tag !== null)?.tag ?? null };
}

/** Reads the name in each of `boxes`, with more renderings and languages for those that `roster` does not confirm. */
export async function readNames(
  engine: OcrEngine,
  image: RgbImage,
  boxes: readonly Box[],
  roster: ScanRoster,
): Promise<ScannedName[]> {
  const context = { engine, roster, matchName: createNameMatcher(roster) };
  const cells = await Promise.all(
    boxes.map(async (box) => {
      const cell: NameCell = { ink: await extractInk(image, box, 'solid'), spellings: [] };
      await readEnglish(context, cell, ENGLISH_RENDERINGS.slice(0, 2));
      if (cell.spellings.some(isNearMatch)) await readEnglish(context, cell, ENGLISH_RENDERINGS.slice(2));
      return cell;
    }),
  );

  const rosterText = roster.members.flatMap(({ name, aliases }) => [name, ...aliases]).join();
  // One language at a time, because the engine keeps only a few of them loaded.
  for (const language of sortBy(FOREIGN_LANGUAGES, (candidate) => !usesScript(rosterText, candidate))) {
    await Promise.all(cells.map((cell) => readForeign(context, cell, language)));
  }
  return cells.map(toScannedName);
}
