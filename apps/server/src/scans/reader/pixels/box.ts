import sortBy from 'lodash/sortBy.js';

/** `right` and `bottom` are exclusive. */
export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getCenterX = (box: Box): number => (box.left + box.right) / 2;
export const getCenterY = (box: Box): number => (box.top + box.bottom) / 2;

/** Negative when `first` and `second` are apart. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Negative when `first` and `second` are apart. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function uniteBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom
  );
}

/** Returns the element at `fraction` (0 to 1) of the sorted `values`, or 0 when `values` is empty. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return sortBy(values)[Math.min(values.length - 1, Math.floor(values.length * fraction))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}
