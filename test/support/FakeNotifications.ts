import type {
  DeviceAlert,
  DeviceNotifications,
  NotificationPermission,
} from '@alliance/mobile/features/notifications/deviceNotifications';

/** A device's notification system in memory. Its player allows every prompt. */
export class FakeNotifications implements DeviceNotifications {
  permission: NotificationPermission = 'granted';
  pushToken: string | null = null;
  alerts: readonly DeviceAlert[] = [];
  isSchedulingFailing = false;
  promptCount = 0;
  clearCount = 0;

  readonly getPermission = async (): Promise<NotificationPermission> => this.permission;
  readonly getPushToken = async (): Promise<string | null> => this.pushToken;
  readonly requestExactAlarms = async (): Promise<void> => {};
  readonly openSystemSettings = async (): Promise<void> => {};
  readonly subscribeToTaps = (): (() => void) => () => {};

  readonly requestPermission = async (): Promise<void> => {
    this.promptCount += 1;
    this.permission = 'granted';
  };

  readonly setAlerts = async (alerts: readonly DeviceAlert[]): Promise<void> => {
    if (this.isSchedulingFailing) throw new Error('The scheduler is unavailable');
    this.alerts = alerts;
  };

  readonly clear = async (): Promise<void> => {
    this.clearCount += 1;
    this.alerts = [];
  };
}
