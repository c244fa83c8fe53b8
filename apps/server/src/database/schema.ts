import type { CodePurpose } from '@alliance/core/accounts/schemas';
import type { AllianceProfile, JoinRequest } from '@alliance/core/alliance/tables';
import type { MatchTemplate } from '@alliance/core/matchTemplates/tables';
import type { DiscordSettings } from '@alliance/core/discord/tables';
import type { Member } from '@alliance/core/members/tables';
import type { RefusalData } from '@alliance/core/records/refusal';
import type { StormMatch } from '@alliance/core/storms/tables';
import type { EncodedChanges } from '@alliance/core/sync/protocol';
import type { TrainDay } from '@alliance/core/train/tables';
import type { ColumnType, Generated } from 'kysely';
import type { ScanBatchRow } from '../scans/scanBatchRow.ts';

/** A record table as server queries read it. Only `writeChanges` writes such a table. */
type RecordRow<TRecord> = TRecord & { allianceId: string };

/** The tables that the server queries by name. */
export interface DatabaseSchema {
  users: { id: string; email: string; passwordHash: string; createdAt: string };
  sessions: {
    id: Generated<string>;
    deviceName: string;
    tokenHash: string;
    userId: string;
    createdAt: string;
    expiresAt: string;
    pushToken: string | null;
  };
  pushTickets: { id: string; pushToken: string; createdAt: string };
  emailCodes: { email: string; purpose: CodePurpose; codeHash: string; attemptCount: number; expiresAt: string };
  rateLimits: { key: string; points: number; expire: number | null };
  alliances: { id: string; epoch: Generated<string>; version: Generated<number> };
  hiveImageFiles: { allianceId: string; imageId: string; contents: Buffer };
  changeLog: {
    allianceId: string;
    version: number;
    changes: ColumnType<EncodedChanges, string, never>;
    clientId: string | null;
    sequence: number | null;
    createdAt: string;
  };
  scanBatches: ScanBatchRow;
  syncClients: {
    allianceId: string;
    userId: string;
    clientId: string;
    lastSequence: number;
    lastRefusal: ColumnType<RefusalData | null, string | null, string | null>;
  };

  accountLinks: RecordRow<{ userId: string; joinRequestId: string | null; memberId: string | null }>;
  allianceProfiles: RecordRow<AllianceProfile>;
  formerLinks: RecordRow<{ userId: string; memberId: string }>;
  discordSettings: RecordRow<DiscordSettings>;
  inviteCodes: RecordRow<{ code: string }>;
  joinRequests: RecordRow<JoinRequest>;
  matchTemplates: RecordRow<MatchTemplate>;
  members: RecordRow<Member>;
  pendingKudos: RecordRow<{ week: string; isDelivered: boolean }>;
  signupReminders: RecordRow<{ matchId: string; signupClosesAt: string }>;
  stormMatches: RecordRow<StormMatch>;
  trainDays: RecordRow<TrainDay>;
  vipNotices: RecordRow<{ date: string; memberId: string }>;
}
