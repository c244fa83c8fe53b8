import type { TrainEvent } from '@alliance/core/train/events';
import { hasDeparted } from '@alliance/core/train/schedule';
import { trainDays } from '@alliance/core/train/tables';
import { findMemberName, formatServerTime, type Push, type PushContext } from './push.ts';

export async function createTrainPushes(context: PushContext, event: TrainEvent): Promise<Push[]> {
  const day = await context.records.get(trainDays, { date: event.date });
  if (!day || hasDeparted(day, context.currentTime)) return [];
  const content = {
    category: 'rota',
    body: `The train leaves ${formatServerTime(context, day.departsAt)}.`,
    path: `/train?date=${day.date}`,
    expiresAt: day.departsAt,
  } as const;

  if (event.type === 'vipAssigned') {
    if (day.assignedVipId !== event.memberId) return [];
    return [{ ...content, memberIds: [event.memberId], title: 'You’re the train’s VIP' }];
  }

  const pushes: Push[] = [];
  if (day.conductorId === event.memberId) {
    pushes.push({ ...content, memberIds: [event.memberId], title: 'You conduct the train' });
  }
  if (event.replacedMemberId !== null && event.replacedMemberId !== day.conductorId) {
    const conductorName = findMemberName(context, day.conductorId ?? event.memberId) ?? 'Someone else';
    pushes.push({ ...content, memberIds: [event.replacedMemberId], title: `${conductorName} takes over your train` });
  }
  return pushes;
}
