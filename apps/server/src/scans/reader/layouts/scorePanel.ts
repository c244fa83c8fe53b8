import type { ScanOutcome } from '@alliance/core/scans/reading';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import { getCenterY, getHeight, getWidth, uniteBoxes } from '../pixels/box.ts';
import { toBoundingBox, type Page } from '../pixels/page.ts';
import { getSurroundingColor } from '../pixels/rgbImage.ts';
import { VALUE_CONFIDENCES } from '../values/amountVotes.ts';
import { probeLine, readAmount, type AmountField, type ProbedLine } from '../values/readAmount.ts';
import { isNumeral } from './listRow.ts';

/** The flag before a Canyon score acts as a caption. */
const SCORE_FIELD: AmountField = { style: 'outlined', hasCaption: true, notations: ['grouped', 'plain'] };
const GROUPED_SCORE_PATTERN = /(?:^|\s)\d{1,3}(?:[.,] ?\d{3})+$/;
const MIN_HUE_DIFFERENCE = 70;

/** Finds the two scores of a results mail: a number on blue (own) level with a number on red (opponent). */
export async function readOutcome(engine: OcrEngine, page: Page): Promise<ScanOutcome | null> {
  const { image, lines, textHeight } = page;
  async function listNumerals(side: 'blue' | 'red'): Promise<ProbedLine[]> {
    const sideLines = lines.filter((line) => {
      if (getHeight(line) < textHeight * 0.7 || getWidth(line) > getHeight(line) * 10) return false;
      const [red, , blue] = getSurroundingColor(image, line);
      return (side === 'blue' ? blue - red : red - blue) >= MIN_HUE_DIFFERENCE;
    });
    const probedLines = await Promise.all(sideLines.map((box) => probeLine(engine, image, box, SCORE_FIELD)));
    return probedLines.filter(({ text }) => isNumeral(text) || GROUPED_SCORE_PATTERN.test(text));
  }

  const [ownLines, opponentLines] = await Promise.all([listNumerals('blue'), listNumerals('red')]);
  const pairs = ownLines.flatMap((own) =>
    opponentLines
      .filter(({ box }) => Math.abs(getCenterY(box) - getCenterY(own.box)) <= textHeight * 0.5)
      .map((opponent) => ({ own, opponent })),
  );
  // Warzone numbers and attendance whose `#` or `/` was misread have no group separator.
  const groupedPair = pairs.find((candidate) =>
    Object.values(candidate).some(({ text }) => GROUPED_SCORE_PATTERN.test(text)),
  );
  const pair = groupedPair ?? pairs.at(-1);
  if (pair === undefined) return null;

  const [own, opponent] = await Promise.all([
    readAmount(engine, image, pair.own, SCORE_FIELD),
    readAmount(engine, image, pair.opponent, SCORE_FIELD),
  ]);
  const [ownScore] = own.candidates;
  const [opponentScore] = opponent.candidates;
  if (ownScore === undefined || opponentScore === undefined) return null;
  const result = ownScore > opponentScore ? 'win' : 'loss';
  return {
    result: ownScore === opponentScore ? null : result,
    ownScore,
    opponentScore,
    confidence: Math.min(own.confidence, opponent.confidence, groupedPair ? 1 : VALUE_CONFIDENCES.doubtful),
    box: toBoundingBox(page, uniteBoxes(pair.own.box, pair.opponent.box)),
  };
}
