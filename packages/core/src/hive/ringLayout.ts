import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { isLeader, isOfficer } from '../members/ranks.ts';
import type { Member } from '../members/tables.ts';
import { BASE_SIZE, getDistance, getRingDistance, isFreeSpot } from './coordinates.ts';
import type { RingLayoutInput } from './schemas.ts';
import type { HivePin, Point } from './tables.ts';

const ORIGIN: Point = { x: 0, y: 0 };

/** Returns `members` nearest first: R5, R4, then by total power and hero power. No record ranks last. */
export function sortMembersForRings(members: readonly Member[]): Member[] {
  return orderBy(
    members,
    [isLeader, isOfficer, (member) => member.totalPower ?? -1, (member) => member.heroPower ?? -1, 'name'],
    ['desc', 'desc', 'desc', 'desc', 'asc'],
  );
}

/** Returns the 8 × `ringNumber` offsets of a square ring, in bases. Corners are last, since they are farthest. */
function listRingOffsets(ringNumber: number): Point[] {
  const steps = range(-ringNumber, ringNumber + 1);
  const offsets = steps.flatMap((y) => steps.map((x) => ({ x, y })));
  return sortBy(
    offsets.filter((offset) => getRingDistance(offset, ORIGIN) === ringNumber),
    (offset) => getDistance(offset, ORIGIN),
  );
}

function listRingSpots(input: RingLayoutInput, obstacles: readonly HivePin[]): Point[] {
  const { guardCoordinates, gapTileCount, placements } = input;
  const pitch = BASE_SIZE + gapTileCount;
  const spots: Point[] = [];
  for (let ringNumber = 1; spots.length < placements.length; ringNumber += 1) {
    const ringSpots = listRingOffsets(ringNumber).map(({ x, y }) => ({
      x: guardCoordinates.x + x * pitch,
      y: guardCoordinates.y + y * pitch,
    }));
    spots.push(...ringSpots.filter((spot) => isFreeSpot(spot, obstacles)));
  }
  return spots;
}

/**
 * Returns every pin after the layout. The Guard and the members in `input.placements` get new coordinates and keep
 * their labels and image positions. Every other pin stays, and the rings skip its tiles.
 */
export function createRingLayout(pins: readonly HivePin[], input: RingLayoutInput): HivePin[] {
  const { guardCoordinates, guardPinId, placements } = input;
  const newPin = { isGuard: false, memberId: null, label: '', imagePosition: null };
  const fixedPins = pins.filter((pin) => !pin.isGuard && !placements.some(({ memberId }) => memberId === pin.memberId));
  const spots = listRingSpots(input, fixedPins);
  const guardPin = pins.find((pin) => pin.isGuard) ?? { ...newPin, id: guardPinId, isGuard: true };
  const memberPins = placements.map(({ memberId, pinId }, index) => ({
    ...(pins.find((pin) => pin.memberId === memberId) ?? { ...newPin, id: pinId, memberId }),
    coordinates: spots[index] ?? null,
  }));
  return [{ ...guardPin, coordinates: guardCoordinates }, ...memberPins, ...fixedPins];
}
