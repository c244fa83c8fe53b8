import type { AllianceProfile } from '@alliance/core/alliance/tables';
import { isOfficer } from '@alliance/core/members/ranks';
import type { Member } from '@alliance/core/members/tables';
import type { RecordSource } from '@alliance/core/records/recordStore';
import { getGameDay, getServerTime } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import type { PushContent } from './pushSender.ts';

/** One text for some members. Those without a device, or who muted its category, are left out on delivery. */
export interface Push extends PushContent {
  readonly memberIds: readonly string[];
}

/** The alliance when the push is sent, which can be later than its event. */
export interface PushContext {
  readonly records: RecordSource;
  readonly profile: AllianceProfile;
  readonly activeMembers: readonly Member[];
  readonly currentTime: Timestamp;
}

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** `Fri 15 Jan, 18:00 server time`. The server does not know a device's time zone. */
export function formatServerTime({ profile: { resetTime } }: PushContext, timestamp: Timestamp): string {
  const day = dayFormat.format(new Date(getGameDay(timestamp, resetTime))).replace(',', '');
  return `${day}, ${getServerTime(timestamp, resetTime)} server time`;
}

export function listOfficerIds({ activeMembers }: PushContext): string[] {
  return activeMembers.filter(isOfficer).map((member) => member.id);
}

export function findMemberName({ activeMembers }: PushContext, memberId: string): string | undefined {
  return activeMembers.find((member) => member.id === memberId)?.name;
}
