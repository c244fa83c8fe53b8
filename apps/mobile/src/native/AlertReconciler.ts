import { addMinutes, MINUTES_PER_DAY, type Clock } from '@alliance/core/time/timestamp';
import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type NotificationRequest,
  type NotificationRequestInput,
} from 'expo-notifications';
import range from 'lodash/range.js';
import type { DeviceAlert } from '../features/notifications/deviceNotifications.ts';

/** Android has no repeating trigger in UTC. Three weeks of every phase are 126 alarms; its limit is 500. */
const ANDROID_WEEK_COUNT = 3;
/** How late Android may deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MINUTES = 60;

type AlertRequest = NotificationRequestInput & { identifier: string };

/** Makes the system's scheduled notifications equal to a list of alerts, and touches only those that differ. */
export class AlertReconciler {
  private readonly platform: string;
  private readonly deviceClock: Clock;
  /**
   * What this process has scheduled. It starts empty, so each launch schedules everything again: after a force stop,
   * Android has dropped the alarms that the library still lists.
   */
  private readonly fingerprintsById = new Map<string, string>();

  constructor(platform: string, deviceClock: Clock) {
    this.platform = platform;
    this.deviceClock = deviceClock;
  }

  async reconcile(alerts: readonly DeviceAlert[]): Promise<void> {
    const requests = alerts.flatMap((alert) => this.createRequests(alert));
    const expectedIds = new Set(requests.map((request) => request.identifier));
    const scheduledRequests = await getAllScheduledNotificationsAsync();
    // Cancelling comes first, so that the count never exceeds the limit of iOS.
    for (const request of scheduledRequests) {
      if (!expectedIds.has(request.identifier) && !this.isAwaitingDelivery(request)) {
        await cancelScheduledNotificationAsync(request.identifier);
      }
    }

    const scheduledIds = new Set(scheduledRequests.map((request) => request.identifier));
    // An alarm that was scheduled without this permission stays inexact.
    const { granted: isExact } = await getExactAlarmPermissionsAsync();
    const errors: unknown[] = [];
    for (const request of requests) {
      const { identifier } = request;
      const fingerprint = JSON.stringify([request, isExact]);
      if (scheduledIds.has(identifier) && this.fingerprintsById.get(identifier) === fingerprint) continue;
      try {
        await scheduleNotificationAsync(request);
        this.fingerprintsById.set(identifier, fingerprint);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw new Error(`${errors.length} alerts could not be scheduled`, { cause: errors[0] });
  }

  async cancelAll(): Promise<void> {
    this.fingerprintsById.clear();
    await cancelAllScheduledNotificationsAsync();
  }

  /** An alert leaves the list at its time, which can be before the system has delivered it. */
  private isAwaitingDelivery({ content }: NotificationRequest): boolean {
    const firesAt = content.data?.firesAt;
    if (typeof firesAt !== 'string') return false;
    const currentTime = this.deviceClock.getCurrentTime();
    return firesAt <= currentTime && currentTime < addMinutes(firesAt, MAX_DELIVERY_DELAY_MINUTES);
  }

  private createRequests(alert: DeviceAlert): AlertRequest[] {
    if (!alert.repeatsWeekly) return [createDateRequest(alert)];
    if (this.platform === 'ios') return [createWeeklyRequest(alert)];
    return range(ANDROID_WEEK_COUNT).map((weekIndex) => {
      const firesAt = addMinutes(alert.firesAt, weekIndex * 7 * MINUTES_PER_DAY);
      return createDateRequest({ ...alert, id: `${alert.id}.${firesAt}`, firesAt });
    });
  }
}

function createDateRequest({ id, category, firesAt, title, body, path }: DeviceAlert): AlertRequest {
  const isShieldReminder = category === 'shield';
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { path, firesAt },
      // A shield reminder passes Focus on iOS and Doze on Android.
      interruptionLevel: isShieldReminder ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Date.parse(firesAt),
      channelId: category,
      delivery: isShieldReminder ? 'alarmClock' : 'bestEffort',
    },
  };
}

/** Matches in UTC, so neither daylight saving time nor travel moves it. */
function createWeeklyRequest({ id, firesAt, title, body, path }: DeviceAlert): AlertRequest {
  const date = new Date(firesAt);
  return {
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: SchedulableTriggerInputTypes.CALENDAR,
      repeats: true,
      timezone: 'UTC',
      // iOS numbers the weekdays from 1 for Sunday.
      weekday: date.getUTCDay() + 1,
      hour: date.getUTCHours(),
      minute: date.getUTCMinutes(),
      second: date.getUTCSeconds(),
    },
  };
}
