import { NOTIFICATION_CATEGORIES } from '@alliance/core/notifications/categories';
import { systemClock } from '@alliance/core/time/timestamp';
import Constants from 'expo-constants';
import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import once from 'lodash/once.js';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import type { DeviceNotifications } from '../features/notifications/deviceNotifications.ts';
import { AlertReconciler } from './AlertReconciler.ts';

/** Accepts routes of this app only, since the router would open any other URL outside it. */
const NotificationDataSchema = v.object({ path: v.pipe(v.string(), v.regex(/^\/(?!\/)/)) });

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const category of NOTIFICATION_CATEGORIES) {
    await ExpoNotifications.setNotificationChannelAsync(category, {
      name: t(`notifications.categories.${category}.title`),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    if (!response) return;
    // Otherwise the next subscription would report the same tap.
    ExpoNotifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    if (v.is(NotificationDataSchema, data)) listener(data.path);
  }
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): DeviceNotifications {
  const reconciler = new AlertReconciler(Platform.OS, systemClock);
  const ensureChannels = once(createChannels);
  // Android can report `canAskAgain` although its prompt was declined or no longer appears.
  let hasPrompted = false;
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (!granted) return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
      return (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
    },
    async requestPermission() {
      await ensureChannels();
      await ExpoNotifications.requestPermissionsAsync();
      hasPrompted = true;
    },
    async requestExactAlarms() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    openSystemSettings: () => Linking.openSettings(),
    async setAlerts(alerts) {
      await ensureChannels();
      await reconciler.reconcile(alerts);
    },
    async getPushToken() {
      const projectId: unknown = Constants.easConfig?.projectId ?? Constants.expoConfig?.extra?.eas?.projectId;
      if (typeof projectId !== 'string') return null;
      return (await ExpoNotifications.getExpoPushTokenAsync({ projectId })).data;
    },
    async clear() {
      await reconciler.cancelAll();
      await ExpoNotifications.dismissAllNotificationsAsync();
      // After an offline sign-out the server still has the token. Android needs the network for this call, so it is
      // not awaited; `clear` runs again at each launch and reconnection.
      ExpoNotifications.unregisterForNotificationsAsync().catch(() => {});
    },
    subscribeToTaps,
  };
}
