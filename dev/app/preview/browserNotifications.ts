import { addMinutes, MINUTES_PER_DAY, systemClock } from '@alliance/core/time/timestamp';
import type {
  DeviceAlert,
  DeviceNotifications,
  NotificationPermission,
} from '@alliance/mobile/features/notifications/deviceNotifications';
import { colors, fonts, radii } from '@alliance/mobile/ui/theme';

const POLL_INTERVAL_MILLISECONDS = 500;
const PERMISSIONS: readonly NotificationPermission[] = ['undetermined', 'denied', 'inexact', 'granted'];
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 1000; padding: 14px; border: 1px solid ${colors.border};
  border-radius: ${radii.card}px; background: ${colors.surfaceRaised}; color: ${colors.textPrimary};
  font: 14px/20px ${fonts.regular}; text-align: left; white-space: pre-line`;

function readAlerts(): DeviceAlert[] {
  return JSON.parse(sessionStorage.getItem('alerts') ?? '[]');
}

function writeAlerts(alerts: readonly DeviceAlert[]): void {
  sessionStorage.setItem('alerts', JSON.stringify(alerts));
}

async function grantPermission(): Promise<void> {
  sessionStorage.setItem('notificationPermission', 'granted');
  dispatchEvent(new Event('focus'));
}

/**
 * Shows each due alert as a banner that can be tapped. Set `notificationPermission` in `sessionStorage` to try
 * another permission, and `launchPath` to start as if from a tapped notification. It cannot receive pushes.
 */
export function createBrowserNotifications(deviceId: string): DeviceNotifications {
  const tapListeners = new Set<(path: string) => void>();

  function showBanner({ title, body, path }: DeviceAlert): void {
    const banner = document.createElement('button');
    banner.textContent = `${title}\n${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener('click', () => {
      banner.remove();
      for (const listener of tapListeners) listener(path);
    });
    document.body.append(banner);
  }

  function deliverDueAlerts(): void {
    const currentTime = systemClock.getCurrentTime();
    const pendingAlerts: DeviceAlert[] = [];
    for (const alert of readAlerts()) {
      if (alert.firesAt > currentTime) {
        pendingAlerts.push(alert);
        continue;
      }
      showBanner(alert);
      if (alert.repeatsWeekly)
        pendingAlerts.push({ ...alert, firesAt: addMinutes(alert.firesAt, 7 * MINUTES_PER_DAY) });
    }
    writeAlerts(pendingAlerts);
  }
  setInterval(deliverDueAlerts, POLL_INTERVAL_MILLISECONDS);

  return {
    getPermission: async () =>
      PERMISSIONS.find((permission) => permission === sessionStorage.getItem('notificationPermission')) ?? 'granted',
    requestPermission: grantPermission,
    requestExactAlarms: grantPermission,
    openSystemSettings: grantPermission,
    async setAlerts(alerts) {
      deliverDueAlerts();
      writeAlerts(alerts);
    },
    getPushToken: async () => `ExponentPushToken[${deviceId}]`,
    clear: async () => writeAlerts([]),
    subscribeToTaps(listener) {
      const launchPath = sessionStorage.getItem('launchPath');
      sessionStorage.removeItem('launchPath');
      if (launchPath !== null) listener(launchPath);
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
