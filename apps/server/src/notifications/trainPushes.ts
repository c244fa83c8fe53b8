import { BufferedStore } from '@alliance/core/records/BufferedStore';
import type { TrainEvent } from '@alliance/core/train/events';
import { getVipId, hasDeparted } from '@alliance/core/train/schedule';
import type { TrainDay } from '@alliance/core/train/tables';
import { readTrainDay } from '@alliance/core/train/trainWrites';
import { findMemberName, formatServerTime, type Push, type PushContext } from './push.ts';

type Message = Pick<Push, 'memberIds' | 'title'>;

export async function createTrainPushes(context: PushContext, event: TrainEvent): Promise<Push[]> {
  // A day is not stored once its last seat is revoked.
  const day = await readTrainDay(new BufferedStore(context.records), event.date);
  if (hasDeparted(day, context.currentTime)) return [];
  return listMessages(context, day, event).map((message) => ({
    ...message,
    category: 'rota',
    body: `The train leaves ${formatServerTime(context, day.departsAt)}.`,
    path: `/train?date=${day.date}`,
    expiresAt: day.departsAt,
  }));
}

function listMessages(context: PushContext, day: TrainDay, event: TrainEvent): Message[] {
  const vipId = getVipId(day, context.currentTime);
  const seatedIds = [day.conductorId, vipId].filter((memberId) => memberId !== null);
  switch (event.type) {
    case 'conductorAssigned':
      return listConductorMessages(context, day, event);
    case 'vipAssigned':
    case 'vipElected':
      return vipId === event.memberId ? [{ memberIds: [vipId], title: 'You’re the train’s VIP' }] : [];
    case 'trainSeatRevoked':
      if (seatedIds.includes(event.memberId)) return [];
      return [{ memberIds: [event.memberId], title: 'You’re no longer on this train' }];
    case 'trainRescheduled':
      return [{ memberIds: seatedIds, title: 'Your train has a new time' }];
  }
}

function listConductorMessages(
  context: PushContext,
  { conductorId }: TrainDay,
  { memberId, replacedMemberId }: Extract<TrainEvent, { type: 'conductorAssigned' }>,
): Message[] {
  const messages: Message[] = [];
  if (conductorId === memberId) messages.push({ memberIds: [memberId], title: 'You conduct the train' });
  if (replacedMemberId !== null && replacedMemberId !== conductorId) {
    const conductorName = findMemberName(context, conductorId ?? memberId) ?? 'Someone else';
    messages.push({ memberIds: [replacedMemberId], title: `${conductorName} takes over your train` });
  }
  return messages;
}
