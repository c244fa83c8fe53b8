import type { ScanRoster } from '@alliance/core/scans/nameMatcher';
import type { ScanKind, ScanReading } from '@alliance/core/scans/reading';
import { readOutcome } from './layouts/scorePanel.ts';
import type { OcrEngine } from './ocr/OcrEngine.ts';
import { analyzePage, type Page } from './pixels/page.ts';
import { decodeImage, getImageSize, getInitialScale, getMaxScale, type ImageSize } from './pixels/rgbImage.ts';
import { readRows } from './readRows.ts';

export interface ScanTask {
  readonly image: Uint8Array;
  readonly kind: ScanKind;
  readonly roster: ScanRoster;
}

/** In pixels. Smaller glyphs merge with their neighbours and with card edges. */
const MIN_TEXT_HEIGHT = 13;
const TARGET_TEXT_HEIGHT = 17;

/** Analyses the image a second time, enlarged, when the list is a small part of it, as in a PC capture. */
async function loadPage(encodedImage: Uint8Array, size: ImageSize): Promise<Page> {
  const page = analyzePage(await decodeImage(encodedImage, size, getInitialScale(size)));
  if (page.textHeight === 0 || page.textHeight >= MIN_TEXT_HEIGHT) return page;
  const scale = Math.min(getMaxScale(size), (page.image.scale * TARGET_TEXT_HEIGHT) / page.textHeight);
  return analyzePage(await decodeImage(encodedImage, size, scale));
}

export async function readScan(engine: OcrEngine, { image, kind, roster }: ScanTask): Promise<ScanReading> {
  const size = await getImageSize(image);
  const [page] = await Promise.all([loadPage(image, size), engine.start()]);
  const [rows, outcome] = await Promise.all([
    readRows(engine, page, kind, roster),
    kind === 'resultsMail' ? readOutcome(engine, page) : null,
  ]);
  return { imageWidth: size.width, imageHeight: size.height, rows, outcome };
}
