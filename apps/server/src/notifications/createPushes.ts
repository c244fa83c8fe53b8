import { joinRequests } from '@alliance/core/alliance/tables';
import type { AllianceEvent } from '@alliance/core/registry/events';
import { createAnnouncementPushes } from './announcementPushes.ts';
import { listOfficerIds, type Push, type PushContext } from './push.ts';
import { createCancellationPushes, createStormPushes } from './stormPushes.ts';
import { createTrainPushes } from './trainPushes.ts';

/** The events that send a push. The compiler requires a case in `createPushes` for each. */
export const PUSH_EVENT_TYPES = [
  'signupsOpened',
  'signupReminderDue',
  'rosterPublished',
  'rosterRoleChanged',
  'matchRescheduled',
  'matchCancelled',
  'starterWithdrew',
  'substituteWithdrew',
  'starterReplaced',
  'conductorAssigned',
  'vipAssigned',
  'vipElected',
  'trainSeatRevoked',
  'trainRescheduled',
  'announcementPosted',
  'joinRequested',
  'joinApproved',
] as const satisfies readonly AllianceEvent['type'][];

export type PushEvent = Extract<AllianceEvent, { type: (typeof PUSH_EVENT_TYPES)[number] }>;

/** Returns no push for an event that the current records have made obsolete. */
export async function createPushes(context: PushContext, event: PushEvent): Promise<Push[]> {
  switch (event.type) {
    case 'signupsOpened':
    case 'signupReminderDue':
    case 'rosterPublished':
    case 'rosterRoleChanged':
    case 'matchRescheduled':
    case 'starterWithdrew':
    case 'substituteWithdrew':
    case 'starterReplaced':
      return createStormPushes(context, event);
    case 'matchCancelled':
      return createCancellationPushes(context, event);
    case 'conductorAssigned':
    case 'vipAssigned':
    case 'vipElected':
    case 'trainSeatRevoked':
    case 'trainRescheduled':
      return createTrainPushes(context, event);
    case 'announcementPosted':
      return createAnnouncementPushes(context, event.announcementId);
    case 'joinRequested':
      return createJoinRequestPushes(context, event.joinRequestId);
    case 'joinApproved':
      return [createApprovalPush(context, event.memberId)];
  }
}

async function createJoinRequestPushes(context: PushContext, joinRequestId: string): Promise<Push[]> {
  const request = await context.records.get(joinRequests, { id: joinRequestId });
  if (!request) return [];
  return [
    {
      category: 'membership',
      memberIds: listOfficerIds(context),
      title: `${request.name} wants to join`,
      body: 'Approve or decline the request.',
      path: '/alliance',
    },
  ];
}

function createApprovalPush({ profile }: PushContext, memberId: string): Push {
  return {
    category: 'membership',
    memberIds: [memberId],
    title: `Welcome to ${profile.name}`,
    body: 'An officer approved your request.',
    path: '/',
  };
}
