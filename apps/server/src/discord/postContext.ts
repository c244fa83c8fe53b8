import type { AllianceProfile } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { getServerTime } from '@alliance/core/time/gameTime';
import type { Timestamp } from '@alliance/core/time/timestamp';
import type { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import { escapeMarkdown, formatReaderTime } from './markdown.ts';

/** The alliance when the post is sent, which can be later than its event. */
export interface PostContext {
  readonly records: PostgresRecordSource;
  readonly profile: AllianceProfile;
  readonly currentTime: Timestamp;
}

export function formatEventTime({ profile }: PostContext, timestamp: Timestamp): string {
  return `${formatReaderTime(timestamp)} · ${getServerTime(timestamp, profile.resetTime)} server time`;
}

export async function formatMemberName({ records }: PostContext, memberId: string): Promise<string> {
  return escapeMarkdown((await records.get(members, { id: memberId }))?.name ?? 'Former member');
}
