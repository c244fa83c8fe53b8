import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { BASE_SIZE, getDistance, getRingDistance, MAX_COORDINATE } from './coordinates.ts';
import type { HiveImage, HivePin, Point } from './tables.ts';

/** The side of a game tile on the grid. Like every length of a surface, it is in points at scale 1. */
export const TILE_SIZE = 24;
const IMAGE_LONG_SIDE = 1200;
const MIN_GRID_RADIUS = 8;
/** A pin farther than this many tiles from the centre is left off the grid, since it would shrink all the others. */
const MAX_PIN_DISTANCE = 60;

export interface Marker {
  readonly pin: HivePin;
  /** From the surface's top left corner. */
  readonly position: Point;
}

interface BaseSurface {
  readonly width: number;
  readonly height: number;
  readonly markers: readonly Marker[];
}

export type GridSurface = BaseSurface & { readonly kind: 'grid'; readonly centerCoordinates: Point };
export type ImageSurface = BaseSurface & { readonly kind: 'image'; readonly image: HiveImage };

/** What pins are drawn on: the generated grid, or the alliance's image. */
export type Surface = GridSurface | ImageSurface;

/** Returns the Guard's coordinates, or else those of the pin with the median x, or else the middle of the map. */
export function getHiveCenter(pins: readonly HivePin[]): Point {
  const points = sortBy(
    pins.flatMap(({ coordinates }) => coordinates ?? []),
    ['x', 'y'],
  );
  const middle = Math.ceil(MAX_COORDINATE / 2);
  const guardCoordinates = pins.find((pin) => pin.isGuard)?.coordinates;
  return guardCoordinates ?? points[Math.floor(points.length / 2)] ?? { x: middle, y: middle };
}

export function createGridSurface(pins: readonly HivePin[]): GridSurface {
  const center = getHiveCenter(pins);
  const nearbyPins = pins
    .flatMap((pin) => (pin.coordinates ? [{ pin, coordinates: pin.coordinates }] : []))
    .filter(({ coordinates }) => getRingDistance(coordinates, center) <= MAX_PIN_DISTANCE);
  const radii = nearbyPins.map(({ coordinates }) => getRingDistance(coordinates, center) + BASE_SIZE - 1);
  const size = (2 * Math.max(MIN_GRID_RADIUS, ...radii) + 1) * TILE_SIZE;
  const markers = nearbyPins.map(({ pin, coordinates }) => ({
    pin,
    position: {
      x: size / 2 + (coordinates.x - center.x) * TILE_SIZE,
      y: size / 2 - (coordinates.y - center.y) * TILE_SIZE,
    },
  }));
  return { kind: 'grid', centerCoordinates: center, width: size, height: size, markers };
}

export function createImageSurface(pins: readonly HivePin[], image: HiveImage): ImageSurface {
  const scale = IMAGE_LONG_SIDE / Math.max(image.width, image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  const markers = pins.flatMap((pin) =>
    pin.imagePosition ? [{ pin, position: { x: pin.imagePosition.x * width, y: pin.imagePosition.y * height } }] : [],
  );
  return { kind: 'image', image, width, height, markers };
}

/** Returns the fractional game coordinates at `position`. */
export function toCoordinates({ centerCoordinates, width, height }: GridSurface, position: Point): Point {
  return {
    x: centerCoordinates.x + (position.x - width / 2) / TILE_SIZE,
    y: centerCoordinates.y - (position.y - height / 2) / TILE_SIZE,
  };
}

/** A `position` beside the image gives the nearest point on its edge. */
export function toImagePosition({ width, height }: ImageSurface, position: Point): Point {
  return { x: clamp(position.x / width, 0, 1), y: clamp(position.y / height, 0, 1) };
}

export function findMarker(surface: Surface, pinId: string | undefined): Marker | undefined {
  return surface.markers.find(({ pin }) => pin.id === pinId);
}

/** Returns the marker nearest to `position` among those within `maxDistance` on both axes. */
export function findMarkerAt(surface: Surface, position: Point, maxDistance: number): Marker | undefined {
  const candidates = surface.markers.filter((marker) => getRingDistance(marker.position, position) <= maxDistance);
  return minBy(candidates, (marker) => getDistance(marker.position, position));
}
