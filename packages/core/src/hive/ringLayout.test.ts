import * as fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { findNearestFreeSpot, getRingDistance, isFreeSpot } from './coordinates.ts';
import { createRingLayout, sortMembersForRings } from './ringLayout.ts';
import { GAP_TILE_COUNTS, type RingLayoutInput } from './schemas.ts';
import { createGridSurface, createImageSurface, toCoordinates, toImagePosition } from './surface.ts';
import type { HivePin, Point } from './tables.ts';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };
const GUARD = { x: 500, y: 500 };

function createInput(memberCount: number, fields: Partial<RingLayoutInput> = {}): RingLayoutInput {
  const placements = range(memberCount).map((index) => ({ memberId: `member${index}`, pinId: `pin${index}` }));
  return { guardCoordinates: GUARD, gapTileCount: 0, guardPinId: 'guard', placements, ...fields };
}

function createLandmark(coordinates: Point): HivePin {
  return { id: 'landmark', isGuard: false, memberId: null, label: 'Lake', coordinates, imagePosition: null };
}

function listMemberSpots(pins: readonly HivePin[]): Point[] {
  return pins.filter((pin) => pin.memberId !== null).flatMap((pin) => pin.coordinates ?? []);
}

// Small and large values put the Guard at an edge or a corner of the map.
const coordinateArbitrary = fc.oneof(fc.nat(5), fc.nat(999), fc.integer({ min: 994, max: 999 }));
const inputArbitrary = fc
  .tuple(fc.nat(110), coordinateArbitrary, coordinateArbitrary, fc.constantFrom(...GAP_TILE_COUNTS))
  .map(([memberCount, x, y, gapTileCount]) => createInput(memberCount, { guardCoordinates: { x, y }, gapTileCount }));

describe('createRingLayout', () => {
  test('fills rings of 8, 16, 24 and 32 bases, three tiles apart', () => {
    const spots = listMemberSpots(createRingLayout([], createInput(100)));

    expect(countBy(spots, (spot) => getRingDistance(spot, GUARD))).toEqual({ 3: 8, 6: 16, 9: 24, 12: 32, 15: 20 });
  });

  test('puts the first four beside the Guard, before the corners', () => {
    expect(listMemberSpots(createRingLayout([], createInput(4, { gapTileCount: 1 })))).toEqual([
      { x: 500, y: 496 },
      { x: 496, y: 500 },
      { x: 504, y: 500 },
      { x: 500, y: 504 },
    ]);
  });

  test('gives every member a spot on the map that overlaps no other pin', async () => {
    await fc.assert(
      fc.property(inputArbitrary, fc.integer({ min: 3, max: 12 }), (input, landmarkOffset) => {
        const { x, y } = input.guardCoordinates;
        const pins = createRingLayout([createLandmark({ x: x + landmarkOffset, y })], input);

        const wellPlacedPins = pins.filter((pin) => {
          const otherPins = pins.filter((otherPin) => otherPin !== pin);
          return pin.memberId !== null && pin.coordinates !== null && isFreeSpot(pin.coordinates, otherPins);
        });
        expect(wellPlacedPins).toHaveLength(input.placements.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never puts a later member in a nearer ring', async () => {
    await fc.assert(
      fc.property(inputArbitrary, (input) => {
        const spots = listMemberSpots(createRingLayout([], input));

        const distances = spots.map((spot) => getRingDistance(spot, input.guardCoordinates));
        expect(distances).toEqual([...distances].sort((first, second) => first - second));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the id, label and image position of a member’s pin', () => {
    const pin = { ...createLandmark({ x: 9, y: 9 }), memberId: 'member0', imagePosition: { x: 0.2, y: 0.4 } };

    expect(createRingLayout([pin], createInput(1))).toContainEqual({ ...pin, coordinates: { x: 500, y: 497 } });
  });
});

test('orders R5, R4, then total power, with no record last', () => {
  const alliance = new TestAlliance();
  const roster = [
    alliance.addMember({ name: 'Unknown', rank: 'R3' }),
    alliance.addMember({ name: 'Weak', rank: 'R3', totalPower: 10 }),
    alliance.addMember({ name: 'Strong', totalPower: 90 }),
    alliance.addMember({ name: 'Officer', rank: 'R4', totalPower: 5 }),
    alliance.leader,
  ];

  expect(sortMembersForRings(roster).map(({ name }) => name)).toEqual([
    'Leader',
    'Officer',
    'Strong',
    'Weak',
    'Unknown',
  ]);
});

describe('findNearestFreeSpot', () => {
  test('moves a target that overlaps a base to the tile beside it', () => {
    expect(findNearestFreeSpot({ x: 502.2, y: 500.1 }, [createLandmark(GUARD)])).toEqual({ x: 503, y: 500 });
  });

  test('finds nothing in the middle of a full hive', () => {
    expect(findNearestFreeSpot(GUARD, createRingLayout([], createInput(24)))).toBeUndefined();
  });
});

describe('surfaces', () => {
  test('draw a larger game y higher on the grid', () => {
    const guard = { ...createLandmark(GUARD), id: 'guard', isGuard: true };

    const { markers } = createGridSurface([guard, createLandmark({ x: 500, y: 503 })]);

    expect(markers.map(({ position }) => position.y)).toEqual([204, 132]);
  });

  test('convert each grid marker back to its pin’s coordinates', async () => {
    await fc.assert(
      fc.property(inputArbitrary, (input) => {
        const pins = createRingLayout([], input);
        const surface = createGridSurface(pins);

        const coordinates = surface.markers.map(({ position }) => toCoordinates(surface, position));
        expect(coordinates).toEqual(pins.map((pin) => pin.coordinates));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('leave a distant pin off the grid', () => {
    const { markers } = createGridSurface(createRingLayout([createLandmark({ x: 5, y: 5 })], createInput(1)));

    expect(markers.map(({ pin }) => pin.id)).toEqual(['guard', 'pin0']);
  });

  test('move a tap beside the image to its edge', () => {
    const surface = createImageSurface([], { id: 'image', width: 2000, height: 1000 });

    expect(toImagePosition(surface, { x: 300, y: 900 })).toEqual({ x: 0.25, y: 1 });
  });
});
