import type { DeviceAlert, NotificationPermission } from '@alliance/mobile/features/notifications/deviceNotifications';
import type { Phone } from './Phone.ts';

/** Returns the alerts that are pending in the preview's notifications stand-in. */
export async function listPendingAlerts(phone: Phone, category: DeviceAlert['category']): Promise<DeviceAlert[]> {
  const alerts: DeviceAlert[] = JSON.parse(await phone.page.evaluate(() => sessionStorage.getItem('alerts') ?? '[]'));
  return alerts.filter((alert) => alert.category === category);
}

/** Changes the permission as the system settings would, and returns to the app. */
export async function setNotificationPermission(phone: Phone, permission: NotificationPermission): Promise<void> {
  await phone.page.evaluate((value) => sessionStorage.setItem('notificationPermission', value), permission);
  await phone.resume();
}
