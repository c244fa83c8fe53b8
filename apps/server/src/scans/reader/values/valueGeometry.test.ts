import { expect, test } from 'vitest';
import { hasExpectedWidth, isClipped, type PrintedValue } from './valueGeometry.ts';

const IMAGE_SIZE = { width: 720, height: 1600 };
const BOX = { left: 500, top: 100, right: 612, bottom: 120 };
const EIGHT_DIGIT_VALUES: PrintedValue[] = [45_678_900, 34_567_890, 23_456_789].map((value) => ({ box: BOX, value }));

test('accepts a value as wide as others with the same number of digits', () => {
  expect(hasExpectedWidth({ box: BOX, value: 22_450_600 }, EIGHT_DIGIT_VALUES, false)).toBe(true);
});

test('rejects a value that lost a digit', () => {
  expect(hasExpectedWidth({ box: BOX, value: 2_450_600 }, EIGHT_DIGIT_VALUES, false)).toBe(false);
});

test('detects a value whose lower third scrolled out of the list', () => {
  const clippedBox = { ...BOX, bottom: 113 };

  expect(isClipped(clippedBox, [BOX, BOX, clippedBox], IMAGE_SIZE)).toBe(true);
});

test('detects a value at the edge of a cropped image', () => {
  expect(isClipped(BOX, [BOX], { ...IMAGE_SIZE, width: 612 })).toBe(true);
});
