import { BLOCK_SHIFT, estimateBackground } from './background.ts';
import type { Plane } from './components.ts';
import { getPixelLuma, type RgbImage } from './rgbImage.ts';

/** Text on the gold, silver and bronze cards has a luma contrast of about 50. */
const MIN_CONTRAST = 24;
/** Relative to the strongest contrast nearby, which excludes the JPEG ringing around dark text. */
const MIN_RELATIVE_CONTRAST = 0.33;

function getLumaPlane(image: RgbImage): Plane {
  const data = new Uint8Array(image.width * image.height);
  for (let index = 0; index < data.length; index++) data[index] = getPixelLuma(image, index);
  return { data, width: image.width, height: image.height };
}

/** Returns the maximum of `blocks` over each block and its eight neighbours. */
function dilateBlocks({ data, width, height }: Plane): Uint8Array {
  const maxima = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let max = 0;
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          max = Math.max(max, data[row * width + column] ?? 0);
        }
      }
      maxima[y * width + x] = max;
    }
  }
  return maxima;
}

/** Returns a mask of the pixels that differ from the card behind them. Luma only, because JPEG blurs chroma. */
export function findForeground(image: RgbImage): Plane {
  const luma = getLumaPlane(image);
  const { width, height } = luma;
  const background = estimateBackground(luma);
  const getBlockIndex = (x: number, y: number): number => (y >> BLOCK_SHIFT) * background.width + (x >> BLOCK_SHIFT);

  const contrasts = new Uint8Array(width * height);
  const blockContrasts = new Uint8Array(background.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const blockIndex = getBlockIndex(x, y);
      const backgroundLuma = background.data[blockIndex] ?? 0;
      const contrast = backgroundLuma === 0 ? 0 : Math.abs((luma.data[y * width + x] ?? 0) - backgroundLuma);
      contrasts[y * width + x] = contrast;
      blockContrasts[blockIndex] = Math.max(blockContrasts[blockIndex] ?? 0, contrast);
    }
  }

  const nearbyContrasts = dilateBlocks({ ...background, data: blockContrasts });
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const contrast = contrasts[y * width + x] ?? 0;
      if (contrast < MIN_CONTRAST) continue;
      data[y * width + x] = Number(contrast >= (nearbyContrasts[getBlockIndex(x, y)] ?? 0) * MIN_RELATIVE_CONTRAST);
    }
  }
  return { data, width, height };
}
