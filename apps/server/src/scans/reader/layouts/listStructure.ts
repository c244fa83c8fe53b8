import type { ScannedName } from '@alliance/core/scans/nameMatcher';
import { getCenterY, getMedian, getVerticalOverlap, type Box } from '../pixels/box.ts';
import type { Page } from '../pixels/page.ts';
import { expandBox } from '../pixels/rgbImage.ts';
import type { ListRow } from './listRow.ts';
import type { Screen } from './screens.ts';

/** In text heights. A card holds an avatar, so it is taller than a row of a table. */
const MIN_CARD_PITCH = 3.6;
const MIN_AVATAR_SIDE = 2.2;
const MAX_AVATAR_DISTANCE = 3.5;
const MIN_AVATAR_EDGE_COVERAGE = 0.85;

/** Looks for the vertical edge of an avatar's frame left of the name. */
function hasAvatar({ image, foreground, textHeight }: Page, { nameBox }: ListRow): boolean {
  const top = getCenterY(nameBox);
  const searchBox: Box = {
    left: nameBox.left - textHeight * MAX_AVATAR_DISTANCE,
    top: top - textHeight * 0.3,
    right: nameBox.left,
    bottom: top + textHeight * (MIN_AVATAR_SIDE - 0.3),
  };
  const { left, right, top: firstY, bottom } = expandBox(image, searchBox, 0, 0);
  let edgeCount = 0;
  for (let x = left; x < right; x++) {
    let foregroundCount = 0;
    for (let y = firstY; y < bottom; y++) foregroundCount += foreground.data[y * foreground.width + x] ?? 0;
    if (foregroundCount >= (bottom - firstY) * MIN_AVATAR_EDGE_COVERAGE) edgeCount++;
  }
  return edgeCount > 0;
}

/** Drops the `rows` that are only text with a number, as in a tooltip, a battle report or artwork. */
export function selectCardRows(page: Page, rows: readonly ListRow[], screen: Screen): ListRow[] {
  const { textHeight } = page;
  return rows.filter((row) => {
    const column = rows.filter(({ nameBox }) => Math.abs(nameBox.left - row.nameBox.left) <= textHeight * 1.5);
    const centers = column.map(({ valueLine }) => getCenterY(valueLine.box));
    const pitches = centers.slice(1).map((center, index) => center - (centers[index] ?? 0));
    if (pitches.length > 0 && getMedian(pitches) < textHeight * MIN_CARD_PITCH) return false;
    // The officer can crop the avatars away.
    if (column.length >= 3) return true;
    // A battle report shows its two players side by side.
    if (rows.some((other) => other !== row && getVerticalOverlap(other.nameBox, row.nameBox) > 0)) return false;
    return screen.tagLocation === 'name' || column.some((other) => hasAvatar(page, other));
  });
}

/**
 * Returns whether `row` is in the list that `screen` describes. A mail can show MVP entries, which have no tags, above
 * a board in another column, which has them.
 */
export function belongsToScreen(
  row: ListRow,
  namedRows: readonly (ListRow & Pick<ScannedName, 'tag'>)[],
  screen: Screen,
  textHeight: number,
): boolean {
  if (screen.tagLocation !== 'name' && screen.tagLocation !== 'none') return true;
  const column = namedRows.filter(({ nameBox }) => Math.abs(nameBox.left - row.nameBox.left) <= textHeight * 1.5);
  const taggedCount = column.filter(({ tag }) => tag !== null).length;
  return screen.tagLocation === 'name' ? taggedCount > 0 : taggedCount <= column.length / 2;
}
