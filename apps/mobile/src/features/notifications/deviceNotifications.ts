import type { NotificationCategory } from '@alliance/core/notifications/categories';
import type { Timestamp } from '@alliance/core/time/timestamp';

/** `inexact`: notifications are allowed, but Android may deliver a scheduled one up to an hour late. */
export type NotificationPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export interface DeviceAlert {
  readonly id: string;
  readonly category: NotificationCategory;
  /** By the device's clock. */
  readonly firesAt: Timestamp;
  readonly repeatsWeekly: boolean;
  readonly title: string;
  readonly body: string;
  /** The route that a tap opens. */
  readonly path: string;
}

/** The device's notification system. The caller does not overlap calls of `setAlerts` and `clear`. */
export interface DeviceNotifications {
  readonly getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt. */
  readonly requestPermission: () => Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. */
  readonly requestExactAlarms: () => Promise<void>;
  readonly openSystemSettings: () => Promise<void>;
  /** Makes `alerts` the device's pending alerts. */
  readonly setAlerts: (alerts: readonly DeviceAlert[]) => Promise<void>;
  /** Returns null when this build cannot receive pushes, and rejects when the token cannot be fetched right now. */
  readonly getPushToken: () => Promise<string | null>;
  /** Removes pending and delivered notifications, and gives up the push token. */
  readonly clear: () => Promise<void>;
  /** Reports the route of each tapped notification, also of the one that launched the app. */
  readonly subscribeToTaps: (listener: (path: string) => void) => () => void;
}
