import type { Timestamp } from '../time/timestamp.ts';
import type { Member } from './tables.ts';

/** Returns whether `member` was in the alliance at some time from `startTime` to `endTime`. */
export function wasMemberBetween({ tenures }: Member, startTime: Timestamp, endTime: Timestamp): boolean {
  // A player who was imported as a former member has a tenure of no length.
  return tenures.some(
    ({ joinedAt, leftAt }) => joinedAt <= endTime && (leftAt === null || (leftAt > startTime && leftAt !== joinedAt)),
  );
}
