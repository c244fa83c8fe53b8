import { listBusterDays, type BusterDay } from '../shields/busterDays.ts';
import { getReminderMinutes, getShieldReminderTime, getShieldStatus } from '../shields/shield.ts';
import { addMinutes, MINUTES_PER_DAY, type Timestamp } from '../time/timestamp.ts';
import type { BaseHubItem, HubContext } from './hubItem.ts';

const BUSTER_NOTICE_MINUTES = 2 * MINUTES_PER_DAY;
/** This close to its start, a buster day without a shield needs an action. */
const BUSTER_ACTION_MINUTES = 180;

export type ShieldHubItem = BaseHubItem &
  (
    | { readonly type: 'droppingShield'; readonly endsAt: Timestamp }
    | { readonly type: 'busterDay'; readonly day: BusterDay }
  );

export function listShieldItems(context: HubContext): ShieldHubItem[] {
  return [...listDroppingShields(context), ...listNextBusterDay(context)];
}

/** Appears when the reminder fires, so a missed alert still reaches the member. */
function listDroppingShields({ view, actor: { memberId }, currentTime }: HubContext): ShieldHubItem[] {
  const status = getShieldStatus(view, memberId, currentTime);
  if (!status || status.state === 'expired') return [];
  if (currentTime < getShieldReminderTime(status.shield, getReminderMinutes(view, memberId))) return [];
  return [{ type: 'droppingShield', key: memberId, section: 'needsYou', dueAt: status.endsAt, endsAt: status.endsAt }];
}

function listNextBusterDay({ view, actor, currentTime }: HubContext): ShieldHubItem[] {
  const [day] = listBusterDays(view, actor.memberId, currentTime);
  if (!day || day.startsAt > addMinutes(currentTime, BUSTER_NOTICE_MINUTES)) return [];
  const needsShield = day.coverage === 'none' && day.startsAt <= addMinutes(currentTime, BUSTER_ACTION_MINUTES);
  const section = needsShield ? 'needsYou' : 'comingUp';
  return [{ type: 'busterDay', key: day.gameDay, section, dueAt: day.startsAt, day }];
}
