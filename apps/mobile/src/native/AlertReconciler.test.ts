import type { NotificationRequestInput } from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import type { DeviceAlert } from '../features/notifications/deviceNotifications.ts';
import { AlertReconciler } from './AlertReconciler.ts';

const system = vi.hoisted(() => ({
  requestsById: new Map<string, NotificationRequestInput>(),
  calls: new Array<string>(),
  isExact: true,
}));

vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  getAllScheduledNotificationsAsync: async () => [...system.requestsById.values()],
  getExactAlarmPermissionsAsync: async () => ({ granted: system.isExact }),
  async scheduleNotificationAsync(request: NotificationRequestInput & { identifier: string }) {
    if (request.identifier === 'invalid') throw new Error('The trigger is in the past');
    system.calls.push(`schedule ${request.identifier}`);
    system.requestsById.set(request.identifier, request);
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    system.calls.push(`cancel ${identifier}`);
    system.requestsById.delete(identifier);
  },
}));

const SHIELD_ALERT: DeviceAlert = {
  id: 'shield',
  category: 'shield',
  firesAt: '2027-01-11T17:00:00.000Z',
  repeatsWeekly: false,
  title: 'Title',
  body: 'Body',
  path: '/shields',
};
/** A Sunday, two weeks before European clocks change. */
const PHASE_ALERT: DeviceAlert = {
  ...SHIELD_ALERT,
  id: 'phase',
  category: 'armsRace',
  firesAt: '2027-03-14T17:55:00.000Z',
  repeatsWeekly: true,
};

let currentTime: string;

/** Returns a reconciler that has scheduled `alerts`, with the calls so far forgotten. */
async function createReconciler(platform: string, alerts: DeviceAlert[]): Promise<AlertReconciler> {
  const reconciler = new AlertReconciler(platform, { getCurrentTime: () => currentTime });
  await reconciler.reconcile(alerts);
  system.calls.length = 0;
  return reconciler;
}

function listTriggers(): unknown[] {
  return [...system.requestsById.values()].map((request) => request.trigger);
}

beforeEach(() => {
  currentTime = '2027-01-11T10:00:00.000Z';
  system.requestsById.clear();
  system.isExact = true;
});

test('schedules a shield reminder as an alarm clock on its channel', async () => {
  await createReconciler('android', [SHIELD_ALERT]);

  expect(listTriggers()).toEqual([
    { type: 'date', date: Date.parse('2027-01-11T17:00:00Z'), channelId: 'shield', delivery: 'alarmClock' },
  ]);
});

test('schedules a weekly alert on iOS as one repeating trigger in UTC', async () => {
  await createReconciler('ios', [PHASE_ALERT]);

  expect(listTriggers()).toEqual([
    { type: 'calendar', repeats: true, timezone: 'UTC', weekday: 1, hour: 17, minute: 55, second: 0 },
  ]);
});

test('schedules a weekly alert on Android as three dates at the same UTC time', async () => {
  await createReconciler('android', [PHASE_ALERT]);

  expect(listTriggers()).toMatchObject([14, 21, 28].map((day) => ({ date: Date.parse(`2027-03-${day}T17:55:00Z`) })));
});

test('leaves a repeating trigger alone when its next occurrence moves on a week', async () => {
  const reconciler = await createReconciler('ios', [SHIELD_ALERT, PHASE_ALERT]);

  await reconciler.reconcile([SHIELD_ALERT, { ...PHASE_ALERT, firesAt: '2027-03-21T17:55:00.000Z' }]);

  expect(system.calls).toEqual([]);
});

test('cancels an obsolete alert before it schedules a new one', async () => {
  const reconciler = await createReconciler('ios', [PHASE_ALERT]);

  await reconciler.reconcile([SHIELD_ALERT]);

  expect(system.calls).toEqual(['cancel phase', 'schedule shield']);
});

test('schedules an alert again when its time changes', async () => {
  const reconciler = await createReconciler('ios', [SHIELD_ALERT]);

  await reconciler.reconcile([{ ...SHIELD_ALERT, firesAt: '2027-01-11T17:30:00.000Z' }]);

  expect(listTriggers()).toMatchObject([{ date: Date.parse('2027-01-11T17:30:00Z') }]);
});

test('schedules an alert again when exact alarms are allowed', async () => {
  system.isExact = false;
  const reconciler = await createReconciler('android', [SHIELD_ALERT]);
  system.isExact = true;

  await reconciler.reconcile([SHIELD_ALERT]);

  expect(system.calls).toEqual(['schedule shield']);
});

test('schedules the listed alerts again after a launch', async () => {
  await createReconciler('android', [SHIELD_ALERT]);

  await new AlertReconciler('android', { getCurrentTime: () => currentTime }).reconcile([SHIELD_ALERT]);

  expect(system.calls).toEqual(['schedule shield']);
});

test('keeps an alert that is due and not delivered yet', async () => {
  const reconciler = await createReconciler('android', [SHIELD_ALERT]);
  currentTime = SHIELD_ALERT.firesAt;

  await reconciler.reconcile([]);

  expect(system.calls).toEqual([]);
});

test('schedules the other alerts when one fails, and then rejects', async () => {
  const reconciler = await createReconciler('ios', []);

  await expect(reconciler.reconcile([{ ...SHIELD_ALERT, id: 'invalid' }, SHIELD_ALERT])).rejects.toThrow(
    '1 alerts could not be scheduled',
  );
  expect(system.calls).toEqual(['schedule shield']);
});
