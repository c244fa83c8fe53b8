import { getHeight, getWidth } from './box.ts';
import { labelComponents, type Plane } from './components.ts';

export const BLOCK_SHIFT = 2;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;

const MAX_FLAT_LUMA_RANGE = 16;
const MAX_NEIGHBOR_LUMA_STEP = 6;
/** Every list in the game has light cards, also when a dialog dims them. */
const MIN_BACKGROUND_LUMA = 115;
/** In blocks. A smaller flat region can be the inside of a glyph. */
const MIN_REGION_WIDTH = 10;
const MIN_REGION_HEIGHT = 3;
const MIN_REGION_AREA = 40;

/** Returns the mean luma of each light, flat block of `luma`, and 0 for the other blocks. */
function findFlatBlocks(luma: Plane): Plane {
  const width = Math.ceil(luma.width / BLOCK_SIZE);
  const height = Math.ceil(luma.height / BLOCK_SIZE);
  const data = new Uint8Array(width * height);
  for (let top = 0; top + BLOCK_SIZE <= luma.height; top += BLOCK_SIZE) {
    for (let left = 0; left + BLOCK_SIZE <= luma.width; left += BLOCK_SIZE) {
      let min = 255;
      let max = 0;
      let sum = 0;
      for (let y = top; y < top + BLOCK_SIZE; y++) {
        for (let x = left; x < left + BLOCK_SIZE; x++) {
          const value = luma.data[y * luma.width + x] ?? 0;
          min = Math.min(min, value);
          max = Math.max(max, value);
          sum += value;
        }
      }
      if (max - min > MAX_FLAT_LUMA_RANGE || min < MIN_BACKGROUND_LUMA) continue;
      data[(top / BLOCK_SIZE) * width + left / BLOCK_SIZE] = sum / BLOCK_SIZE ** 2;
    }
  }
  return { data, width, height };
}

/** Fills each run of unlabelled blocks from the side whose region has more blocks in this row. */
function fillRow(row: Uint8Array, rowLabels: Int32Array): void {
  const blockCountsByLabel = new Map<number, number>();
  for (const label of rowLabels) {
    if (label !== 0) blockCountsByLabel.set(label, (blockCountsByLabel.get(label) ?? 0) + 1);
  }
  const getSupport = (index: number): number => blockCountsByLabel.get(rowLabels[index] ?? 0) ?? 0;

  for (let start = 0; start < row.length; start++) {
    if (rowLabels[start] !== 0) continue;
    let end = start;
    while (rowLabels[end] === 0) end++;
    const sourceIndex = getSupport(start - 1) >= getSupport(end) ? start - 1 : end;
    row.fill(row[sourceIndex] ?? 0, start, end);
    start = end;
  }
}

/** Returns the luma of the card behind each block of `luma`, and 0 in rows that cross no card. */
export function estimateBackground(luma: Plane): Plane {
  const blocks = findFlatBlocks(luma);
  const { data, width, height } = blocks;
  const { components, labels } = labelComponents(
    blocks,
    (first, second) => Math.abs((data[first] ?? 0) - (data[second] ?? 0)) <= MAX_NEIGHBOR_LUMA_STEP,
  );
  const isLargeRegion = components.map(
    (region) =>
      getWidth(region) >= MIN_REGION_WIDTH && getHeight(region) >= MIN_REGION_HEIGHT && region.area >= MIN_REGION_AREA,
  );
  const regionLabels = labels.map((label) => (label !== 0 && isLargeRegion[label - 1] ? label : 0));
  for (let y = 0; y < height; y++) {
    fillRow(data.subarray(y * width, (y + 1) * width), regionLabels.subarray(y * width, (y + 1) * width));
  }
  return blocks;
}
