import type { ScanOutcome } from '@alliance/core/scans/reading';
import maxBy from 'lodash/maxBy.js';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import { getCenterY, getHeight, getVerticalOverlap, getWidth, uniteBoxes, type Box } from '../pixels/box.ts';
import { findWhiteLines, toBoundingBox, type Page } from '../pixels/page.ts';
import { expandBox, getPixelColor, type RgbImage } from '../pixels/rgbImage.ts';
import { VALUE_CONFIDENCES } from '../values/amountVotes.ts';
import { probeLine, readAmount, type AmountField, type ProbedLine } from '../values/readAmount.ts';
import { getDigitCount, isNumeral, MAX_CANDIDATE_COUNT } from './listRow.ts';

interface ScorePair {
  readonly own: ProbedLine;
  readonly opponent: ProbedLine;
}

/** The flag before a Canyon score acts as a caption. */
const SCORE_FIELD: AmountField = { style: 'outlined', hasCaption: true, notations: ['grouped', 'plain'] };
/** Warzone numbers and attendance whose `#` or `/` was misread are shorter and have no group separator. */
const CERTAIN_SCORE_PATTERN = /(?:^|\s)(?:\d{1,3}(?:[.,] ?\d{3})+|\d{6,})$/;
const MIN_SIDE_HUE_DIFFERENCE = 35;

/** Returns the mean of blue minus red around `line`: positive on the own side, negative on the opponent's. */
function getBlueness(image: RgbImage, line: Box): number {
  const area = expandBox(image, line, getHeight(line), getHeight(line) / 2);
  let sum = 0;
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left; x < area.right; x++) {
      const [red, , blue] = getPixelColor(image, y * image.width + x);
      sum += blue - red;
    }
  }
  return sum / (getWidth(area) * getHeight(area));
}

/** Returns the pairs of a number on blue level with a number on red. */
async function listScorePairs(
  engine: OcrEngine,
  { image, textHeight }: Page,
  lines: readonly Box[],
): Promise<ScorePair[]> {
  const sidedLines = lines
    .filter((line) => getHeight(line) >= textHeight * 0.7 && getWidth(line) <= getHeight(line) * 10)
    .map((box) => ({ box, blueness: getBlueness(image, box) }))
    .filter(({ blueness }) => Math.abs(blueness) >= MIN_SIDE_HUE_DIFFERENCE);
  const pairedLines = sidedLines.filter(({ box, blueness }) =>
    sidedLines.some((other) => other.blueness * blueness < 0 && getVerticalOverlap(box, other.box) > 0),
  );
  const probedLines = await Promise.all(
    pairedLines.slice(0, MAX_CANDIDATE_COUNT).map(async ({ box, blueness }) => ({
      ...(await probeLine(engine, image, box, SCORE_FIELD)),
      isOwn: blueness > 0,
    })),
  );
  const numerals = probedLines.filter(({ text }) => isNumeral(text) || CERTAIN_SCORE_PATTERN.test(text));
  return numerals
    .filter(({ isOwn }) => isOwn)
    .flatMap((own) =>
      numerals
        .filter(({ isOwn, box }) => !isOwn && Math.abs(getCenterY(box) - getCenterY(own.box)) <= textHeight * 0.5)
        .map((opponent) => ({ own, opponent })),
    );
}

function isCertain({ own, opponent }: ScorePair): boolean {
  return CERTAIN_SCORE_PATTERN.test(own.text) || CERTAIN_SCORE_PATTERN.test(opponent.text);
}

async function findScorePair(engine: OcrEngine, page: Page): Promise<ScorePair | undefined> {
  const pairs = await listScorePairs(engine, page, page.lines);
  // Text on a dark strip or on artwork is not among the page's lines.
  if (!pairs.some(isCertain)) pairs.push(...(await listScorePairs(engine, page, findWhiteLines(page))));
  const certainPairs = pairs.filter(isCertain);
  return maxBy(certainPairs.length > 0 ? certainPairs : pairs, ({ own, opponent }) =>
    getDigitCount(own.text + opponent.text),
  );
}

/** Reads the blue (own) and red (opponent) scores of a results mail. The result follows from them, in any language. */
export async function readOutcome(engine: OcrEngine, page: Page): Promise<ScanOutcome | null> {
  const pair = await findScorePair(engine, page);
  if (pair === undefined) return null;
  const [own, opponent] = await Promise.all([
    readAmount(engine, page.image, pair.own, SCORE_FIELD),
    readAmount(engine, page.image, pair.opponent, SCORE_FIELD),
  ]);
  const [ownScore] = own.candidates;
  const [opponentScore] = opponent.candidates;
  if (ownScore === undefined || opponentScore === undefined) return null;
  const result = ownScore > opponentScore ? 'win' : 'loss';
  return {
    result: ownScore === opponentScore ? null : result,
    ownScore,
    opponentScore,
    confidence: Math.min(own.confidence, opponent.confidence, isCertain(pair) ? 1 : VALUE_CONFIDENCES.doubtful),
    box: toBoundingBox(page, uniteBoxes(pair.own.box, pair.opponent.box)),
  };
}
