import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CalendarDate } from '../time/calendar.ts';

/** Identifies a sender within `week`. Other players never see a `userId`, so they cannot compute it. */
export function getFromHash(userId: string, week: CalendarDate): string {
  return bytesToHex(sha256(utf8ToBytes(userId + week)));
}
