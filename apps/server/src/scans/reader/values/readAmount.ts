import { CONFIDENCE_THRESHOLD } from '@alliance/core/scans/reading';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import type { OcrText } from '../ocr/OcrWorker.ts';
import type { Rendering } from '../ocr/renderLine.ts';
import { getHeight, type Box } from '../pixels/box.ts';
import type { Plane } from '../pixels/components.ts';
import { extractInk, type TextStyle } from '../pixels/ink.ts';
import { cropLastWord } from '../pixels/inkSegments.ts';
import type { RgbImage } from '../pixels/rgbImage.ts';
import {
  markDoubtful,
  parseAmountVote,
  tallyVotes,
  type AmountFormat,
  type AmountReading,
  type AmountVote,
} from './amountVotes.ts';

export interface AmountField extends AmountFormat {
  readonly style: TextStyle;
  /** The line is `Caption: value`. */
  readonly hasCaption: boolean;
}

/** A line after one OCR pass, which is enough to tell whether it holds a value. */
export interface ProbedLine extends OcrText {
  readonly box: Box;
  readonly ink: Plane;
}

interface Attempt extends Rendering {
  readonly isLastWord?: boolean;
}

/** The game's digits are heavier and wider than Tesseract's training data, so these renderings thin and narrow them. */
const BARE_ATTEMPTS: readonly [Attempt, ...Attempt[]] = [
  { padding: 0.35, aspect: 0.75, gamma: 2.2 },
  { padding: 0.2, aspect: 1.1, gamma: 2.2, isRaw: true },
  { padding: 0.08, aspect: 0.75, gamma: 2.2 },
  { padding: 0.3, aspect: 1, gamma: 2, sharpening: 5, spacing: 3, isRaw: true },
  { padding: 0.2, aspect: 0.8, gamma: 2.2 },
  { padding: 0.25, aspect: 1.1, gamma: 2, spacing: 4 },
  { padding: 0.1, aspect: 1, gamma: 1.5, isRaw: true },
];

/** Alternating whole lines with the last word checks where the value starts. */
const OUTLINED_ATTEMPTS: readonly [Attempt, ...Attempt[]] = [
  { padding: 0.2, aspect: 1, gamma: 1, spacing: 3 },
  { padding: 0.2, aspect: 1, gamma: 1, spacing: 3, isRaw: true, isLastWord: true },
  { padding: 0.25, aspect: 1.2, gamma: 2, isLastWord: true },
  { padding: 0.1, aspect: 1.1, gamma: 1.5, spacing: 3, isRaw: true },
  { padding: 0.25, aspect: 1.2, gamma: 2, spacing: 3, isLastWord: true },
  { padding: 0.1, aspect: 1.1, gamma: 1.5 },
  { padding: 0.1, aspect: 1.1, gamma: 1.5, spacing: 5, isRaw: true, isLastWord: true },
  { padding: 0.3, aspect: 0.9, gamma: 1, spacing: 5, isLastWord: true },
];

/** A participant's power is in a small, light font, which must not be thinned. */
export const CAPTION_RENDERINGS: readonly [Rendering, ...Rendering[]] = [
  { padding: 0.3, aspect: 1.25, gamma: 0.8, sharpening: 7 },
  { padding: 0.45, aspect: 1.1, gamma: 1.2, isRaw: true },
  { padding: 0.2, aspect: 1, gamma: 0.7, sharpening: 4 },
  { padding: 0.3, aspect: 1.25, gamma: 1.2, sharpening: 7 },
  { padding: 0.3, aspect: 1.25, gamma: 0.7, sharpening: 4, isRaw: true },
  { padding: 0.3, aspect: 1.25, gamma: 0.7 },
  { padding: 0.45, aspect: 1.1, gamma: 0.7, sharpening: 4 },
  { padding: 0.45, aspect: 1.1, gamma: 1, sharpening: 7, isRaw: true },
];

const NUMERAL_CHARACTERS = '0123456789.,';
/** Without symbols, which small digits are otherwise read as. */
const CAPTIONED_CHARACTERS = `${NUMERAL_CHARACTERS}:- ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz`;

/** In pixels of the upload. Below it, all renderings tend to make the same error. */
const MIN_RELIABLE_TEXT_HEIGHT = 7;
const MIN_LARGE_TEXT_HEIGHT = 10;
/** Clean digits score 0.95 or more. The game's open 4, which two renderings can both read as 6, scores less. */
const MIN_CLEAN_CONFIDENCE = 0.93;

function getAttempts({ hasCaption, style }: AmountField): readonly [Attempt, ...Attempt[]] {
  if (style === 'outlined') return OUTLINED_ATTEMPTS;
  return hasCaption ? CAPTION_RENDERINGS : BARE_ATTEMPTS;
}

export async function probeLine(engine: OcrEngine, image: RgbImage, box: Box, field: AmountField): Promise<ProbedLine> {
  const ink = await extractInk(image, box, field.style);
  return { box, ink, ...(await engine.recognizeLine(ink, getAttempts(field)[0])) };
}

async function recognizeAttempt(engine: OcrEngine, ink: Plane, attempt: Attempt, field: AmountField): Promise<string> {
  // A cropped last word can keep part of the caption, which a restriction to digits would turn into digits.
  const allowedCharacters = field.hasCaption ? CAPTIONED_CHARACTERS : NUMERAL_CHARACTERS;
  const attemptInk = field.hasCaption && attempt.isLastWord ? cropLastWord(ink) : ink;
  return (await engine.recognizeLine(attemptInk, attempt, { allowedCharacters })).text;
}

function getRequiredVoteCount(line: ProbedLine, field: AmountField, uploadedHeight: number): number {
  if (field.hasCaption) return 3;
  return line.confidence >= MIN_CLEAN_CONFIDENCE && uploadedHeight >= MIN_LARGE_TEXT_HEIGHT ? 2 : 4;
}

/** Reads `line` in further renderings until enough of them agree. */
export async function readAmount(
  engine: OcrEngine,
  image: RgbImage,
  line: ProbedLine,
  field: AmountField,
): Promise<AmountReading> {
  const uploadedHeight = getHeight(line.box) / image.scale;
  const minWeight = getRequiredVoteCount(line, field, uploadedHeight);
  const votes: AmountVote[] = [];
  for (const [index, attempt] of getAttempts(field).entries()) {
    const text = index === 0 ? line.text : await recognizeAttempt(engine, line.ink, attempt, field);
    const vote = parseAmountVote(text, field);
    if (vote !== undefined) votes.push(vote);
    if (tallyVotes(votes, minWeight).confidence >= CONFIDENCE_THRESHOLD) break;
  }
  const amount = tallyVotes(votes, minWeight);
  return uploadedHeight < MIN_RELIABLE_TEXT_HEIGHT ? markDoubtful(amount) : amount;
}
