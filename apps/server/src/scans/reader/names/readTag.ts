import { splitAllianceTag } from '@alliance/core/scans/allianceTag';
import { getFoldedKey } from '@alliance/core/scans/nameFolding';
import { distance as getEditDistance } from 'fastest-levenshtein';
import minBy from 'lodash/minBy.js';
import type { OcrEngine } from '../ocr/OcrEngine.ts';
import { getHeight, type Box } from '../pixels/box.ts';
import { extractInk } from '../pixels/ink.ts';
import type { RgbImage } from '../pixels/rgbImage.ts';
import { ENGLISH_RENDERINGS } from './readNames.ts';

/** In line heights. It covers the longest tag and the first letters after it. */
const TAG_WIDTH = 6.5;
const MAX_ATTEMPT_COUNT = 4;

/**
 * Returns the tag at the start of the line in `box`. `firstTag` is an earlier reading of it, if any. A tag other than
 * `allianceTag` is read again until it repeats, because it prevents the row's match.
 */
export async function readTag(
  engine: OcrEngine,
  image: RgbImage,
  box: Box,
  firstTag: string | null,
  allianceTag: string,
): Promise<string | null> {
  const getTagDistance = (tag: string): number => getEditDistance(getFoldedKey(tag), getFoldedKey(allianceTag));
  if (firstTag !== null && getTagDistance(firstTag) === 0) return firstTag;

  const tags = firstTag === null ? [] : [firstTag];
  const ink = await extractInk(
    image,
    { ...box, right: Math.min(box.right, box.left + getHeight(box) * TAG_WIDTH) },
    'solid',
  );
  for (const rendering of ENGLISH_RENDERINGS.slice(0, MAX_ATTEMPT_COUNT)) {
    const { text } = await engine.recognizeLine(ink, rendering);
    // The text after the tag can be blank when it is in another script.
    const { tag } = splitAllianceTag(`${text} x`, allianceTag);
    if (tag === null) continue;
    if (getTagDistance(tag) === 0 || (getTagDistance(tag) > 1 && tags.includes(tag))) return tag;
    tags.push(tag);
  }
  return minBy(tags, getTagDistance) ?? null;
}
