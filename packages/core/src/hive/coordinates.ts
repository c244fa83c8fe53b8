import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import type { HivePin, Point } from './tables.ts';

export const MAX_COORDINATE = 999;
/** The side of a base, and of the Marshal's Guard, in tiles. Coordinates name the centre tile. */
export const BASE_SIZE = 3;

/** Returns the larger of the two distances along the axes, which is constant on a square ring. */
export function getRingDistance(first: Point, second: Point): number {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns whether a base centred on `coordinates` would share a tile with one of `pins`. */
export function overlapsAnyPin(coordinates: Point, pins: readonly HivePin[]): boolean {
  return pins.some((pin) => pin.coordinates !== null && getRingDistance(pin.coordinates, coordinates) < BASE_SIZE);
}

/** Returns whether a base centred on `coordinates` lies wholly on the game's map and overlaps none of `pins`. */
export function isFreeSpot(coordinates: Point, pins: readonly HivePin[]): boolean {
  const isOnMap = [coordinates.x, coordinates.y].every((value) => value > 0 && value < MAX_COORDINATE);
  return isOnMap && !overlapsAnyPin(coordinates, pins);
}

/** Returns the free spot nearest to `target`, which may be fractional, or undefined when none is within one base. */
export function findNearestFreeSpot(target: Point, pins: readonly HivePin[]): Point | undefined {
  const offsets = range(-BASE_SIZE, BASE_SIZE + 1);
  const candidates = offsets.flatMap((offsetX) =>
    offsets.map((offsetY) => ({ x: Math.round(target.x) + offsetX, y: Math.round(target.y) + offsetY })),
  );
  return sortBy(candidates, (candidate) => getDistance(candidate, target)).find((spot) => isFreeSpot(spot, pins));
}

/** `X:512 Y:487`, as the game writes a location. */
export function formatCoordinates({ x, y }: Point): string {
  return `X:${x} Y:${y}`;
}
