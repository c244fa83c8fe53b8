import type { BoundingBox } from '@alliance/core/scans/reading';
import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import {
  containsBox,
  getHeight,
  getHorizontalOverlap,
  getMedian,
  getVerticalOverlap,
  getWidth,
  uniteBoxes,
  type Box,
} from './box.ts';
import { cropPlane, labelComponents, type Component, type Plane } from './components.ts';
import { findForeground } from './foreground.ts';
import { expandBox, getPixelColor, type RgbImage } from './rgbImage.ts';

export interface Page {
  readonly image: RgbImage;
  readonly foreground: Plane;
  /** From top to bottom. */
  readonly lines: Box[];
  /** The typical height of a glyph in pixels. The layout rules measure every length in this unit. */
  readonly textHeight: number;
}

const MIN_GLYPH_HEIGHT = 7;
const MIN_COMPONENT_AREA = 4;
const MIN_WHITE_CHANNEL = 195;
/** Bounds the time that a noisy photograph can take. A screenshot has about 2,000. */
const MAX_COMPONENT_COUNT = 12_000;

function areAdjacentGlyphs(first: Box, second: Box): boolean {
  const height = getHeight(first);
  return (
    second.left > first.left &&
    second.left - first.right < height * 0.6 &&
    Math.abs(second.bottom - first.bottom) <= height * 0.15 &&
    Math.abs(second.top - first.top) <= height * 0.3
  );
}

function estimateTextHeight(components: readonly Component[]): number {
  const glyphs = components.filter((component) => getHeight(component) >= MIN_GLYPH_HEIGHT);
  const alignedGlyphs = glyphs.filter((glyph) => glyphs.some((other) => areAdjacentGlyphs(glyph, other)));
  return getMedian(alignedGlyphs.map(getHeight));
}

/** Drops avatars, icons and card edges, and whatever lies inside an avatar. */
function selectGlyphs(components: readonly Component[], textHeight: number): Component[] {
  const isTall = (box: Box): boolean => getHeight(box) > textHeight * 2.1;
  const isRule = (box: Component): boolean =>
    (getWidth(box) > textHeight * 2.5 && box.area / getWidth(box) < textHeight * 0.2) ||
    (getHeight(box) > textHeight * 1.3 && box.area / getHeight(box) < textHeight * 0.15) ||
    getWidth(box) > textHeight * 20;
  const avatars = components.filter((box) => isTall(box) && Math.max(getWidth(box), getHeight(box)) < textHeight * 7);
  const avatarInteriors = avatars.map((box) => ({ ...box, right: box.right - textHeight * 0.3 }));
  return components.filter(
    (box) => !isTall(box) && !isRule(box) && !avatarInteriors.some((interior) => containsBox(interior, box)),
  );
}

function belongToOneLine(first: Box, second: Box, textHeight: number): boolean {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  const maxHeight = Math.max(getHeight(first), getHeight(second));
  const gap = -getHorizontalOverlap(first, second);
  // A comma hangs below the baseline.
  const isPunctuation = Math.min(getWidth(first), getWidth(second)) < maxHeight * 0.45 && minHeight < maxHeight * 0.6;
  const minOverlap = minHeight * (isPunctuation && gap < maxHeight * 0.25 ? 0.25 : 0.6);
  return gap <= clamp(maxHeight, textHeight * 0.6, textHeight) * 0.9 && getVerticalOverlap(first, second) >= minOverlap;
}

function mergeBoxes(boxes: readonly Box[], textHeight: number): Box[] {
  const lines: Box[] = [];
  for (const box of sortBy(boxes, 'left')) {
    const index = lines.findLastIndex((line) => belongToOneLine(line, box, textHeight));
    const line = lines[index];
    if (line === undefined) lines.push(box);
    else lines[index] = uniteBoxes(line, box);
  }
  return lines.length < boxes.length ? mergeBoxes(lines, textHeight) : lines;
}

function listComponents(mask: Plane): Component[] {
  const components = labelComponents(mask).components.filter(({ area }) => area >= MIN_COMPONENT_AREA);
  return sortBy(components, ({ area }) => -area).slice(0, MAX_COMPONENT_COUNT);
}

function joinGlyphs(components: readonly Component[], textHeight: number): Box[] {
  const lines = mergeBoxes(selectGlyphs(components, textHeight), textHeight).filter(
    (line) => getHeight(line) >= Math.max(MIN_GLYPH_HEIGHT, textHeight * 0.45) && getWidth(line) >= textHeight * 0.25,
  );
  return sortBy(lines, 'top');
}

/** Finds the text lines of `image`. Tesseract's own page layout misses outlined and low-contrast text. */
export function analyzePage(image: RgbImage): Page {
  const foreground = findForeground(image);
  const components = listComponents(foreground);
  const textHeight = estimateTextHeight(components);
  return { image, foreground, lines: joinGlyphs(components, textHeight), textHeight };
}

/** Finds the lines inside `region` alone, which separates text from an avatar frame or an icon that it touches. */
export function findLinesInRegion({ image, foreground, textHeight }: Page, region: Box): Box[] {
  const { left, top, right, bottom } = expandBox(image, region, 0, 0);
  if (right <= left || bottom <= top) return [];
  const components = listComponents(cropPlane(foreground, { left, top, right, bottom }));
  return joinGlyphs(components, textHeight).map((line) => ({
    left: line.left + left,
    top: line.top + top,
    right: line.right + left,
    bottom: line.bottom + top,
  }));
}

/** Returns the column after the widest run of blank columns of `line` between `minX` and `maxX`. */
export function findWidestGap({ foreground }: Page, line: Box, minX: number, maxX: number): number {
  const rows = range(line.top, line.bottom);
  let widestGap = { right: Math.round(minX), width: 0 };
  let gapWidth = 0;
  for (let x = Math.round(minX); x < maxX; x++) {
    gapWidth = rows.some((y) => foreground.data[y * foreground.width + x] !== 0) ? 0 : gapWidth + 1;
    if (gapWidth > widestGap.width) widestGap = { right: x + 1, width: gapWidth };
  }
  return widestGap.right;
}

/** Finds lines of white glyphs on any background, with room for an outline. */
export function findWhiteLines({ image, foreground, textHeight }: Page): Box[] {
  const data = foreground.data.map((_, index) => Number(Math.min(...getPixelColor(image, index)) >= MIN_WHITE_CHANNEL));
  const lines = joinGlyphs(listComponents({ ...foreground, data }), textHeight);
  return lines.map((line) => expandBox(image, line, textHeight * 0.12, textHeight * 0.12));
}

/** Adds a margin to `box` and converts it to pixels of the upload. */
export function toBoundingBox({ image, textHeight }: Page, box: Box): BoundingBox {
  const { left, top, right, bottom } = expandBox(image, box, textHeight * 0.6, textHeight * 0.6);
  return {
    left: Math.floor(left / image.scale),
    top: Math.floor(top / image.scale),
    width: Math.floor((right - left - 1) / image.scale),
    height: Math.floor((bottom - top - 1) / image.scale),
  };
}
