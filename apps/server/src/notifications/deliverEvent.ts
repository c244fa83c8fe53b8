import { allianceProfiles } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { mutedCategories } from '@alliance/core/notifications/tables';
import { PostgresRecordSource } from '../database/PostgresRecordSource.ts';
import type { ServerContext } from '../serverContext.ts';
import { createPushes, type PushEvent } from './createPushes.ts';
import { listDevices } from './devices.ts';
import type { PushMessage } from './pushSender.ts';
import { recordTickets } from './tickets.ts';

/** Holds no text, so that a retry reads the recipients and their names again. */
export interface PushJob {
  readonly allianceId: string;
  readonly event: PushEvent;
  /** Limits a retry to the devices that the previous attempt missed. */
  readonly pushTokens?: readonly string[];
}

/** Sends the pushes of one event, and returns the tokens for which a retry can succeed. */
export async function deliverEvent(context: ServerContext, job: PushJob): Promise<string[]> {
  const messages = await createMessages(context, job);
  if (messages.length === 0) return [];
  const tickets = await context.pushSender.send(messages);
  await recordTickets(context, tickets);
  return tickets.filter((ticket) => ticket.status === 'temporary').map((ticket) => ticket.pushToken);
}

async function createMessages(context: ServerContext, job: PushJob): Promise<PushMessage[]> {
  const { allianceId, event, pushTokens } = job;
  const allDevices = await listDevices(context, allianceId);
  const devices = pushTokens ? allDevices.filter((device) => pushTokens.includes(device.pushToken)) : allDevices;
  const records = new PostgresRecordSource(context.database, allianceId);
  const profile = await records.get(allianceProfiles, {});
  if (!profile || devices.length === 0) return [];

  const activeMembers = await records.listBy(members, 'status', 'active');
  const currentTime = context.clock.getCurrentTime();
  const pushes = await createPushes({ records, profile, activeMembers, currentTime }, event);
  const mutes = await records.list(mutedCategories);
  return pushes.flatMap(({ memberIds, ...content }) => {
    const mutedIds = mutes.filter((mute) => mute.category === content.category).map((mute) => mute.memberId);
    return devices
      .filter(({ memberId }) => memberIds.includes(memberId) && !mutedIds.includes(memberId))
      .map(({ pushToken }) => ({ ...content, pushToken }));
  });
}
