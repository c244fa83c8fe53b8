/** Alerts that the phone schedules itself. */
export const LOCAL_CATEGORIES = [
  'shield',
  'busterDay',
  'armsRace',
  'matchReminder',
  'trainReminder',
  'eventReminder',
] as const;

/** Messages that the server sends. */
export const PUSH_CATEGORIES = ['signups', 'roster', 'rota', 'announcements', 'membership'] as const;

/** Each category has a switch in Settings and an Android channel. */
export const NOTIFICATION_CATEGORIES = [...LOCAL_CATEGORIES, ...PUSH_CATEGORIES] as const;

export type PushCategory = (typeof PUSH_CATEGORIES)[number];
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
