import { listAlerts } from '@alliance/core/notifications/listAlerts';
import { Mutex } from 'async-mutex';
import { compareStructural, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import * as v from 'valibot';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import type { SessionStore } from '../../sync/SessionStore.ts';
import type { SyncServices } from '../../sync/syncServices.ts';
import { describeAlert } from './describeAlert.ts';
import type { DeviceAlert, DeviceNotifications, NotificationPermission } from './deviceNotifications.ts';

/** Keeps the derivation of alerts out of the frame that answers a tap. */
const DERIVATION_DELAY_MILLISECONDS = 100;

type NotificationServices = Pick<SyncServices, 'subscribeToConnectivity'> & { notifications: DeviceNotifications };

/** What the device should hold. It is undefined while the session or the permission is still loading. */
type DeviceState = { hasMembership: false } | { hasMembership: true; alerts: DeviceAlert[] } | undefined;

/** Keeps the device's alerts and the session's push token in line with the session and its records. */
export class NotificationStore {
  /** Null until the device has answered. */
  permission: NotificationPermission | null = null;
  hasSchedulingFailed = false;
  /** The route of a tapped notification, until a navigator takes it. */
  tappedPath: string | null = null;
  private readonly services: NotificationServices;
  private readonly session: SessionStore;
  private readonly deviceMutex = new Mutex();
  private readonly registrationMutex = new Mutex();
  /** The session token for which the server holds this device's push token. */
  private registeredSessionToken: string | null = null;

  constructor(services: NotificationServices, session: SessionStore) {
    this.services = services;
    this.session = session;
    makeObservable(this, { permission: observableRef, hasSchedulingFailed: observableRef, tappedPath: observableRef });
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    const disposers = [
      reaction(
        () => this.getDeviceState(),
        () => void this.updateDevice(),
        { equals: compareStructural, delay: DERIVATION_DELAY_MILLISECONDS },
      ),
      this.services.notifications.subscribeToTaps((path) => runInAction(() => (this.tappedPath = path))),
      // The player may have changed the permission in the system settings.
      this.services.subscribeToConnectivity(() => void this.refresh()),
    ];
    void this.refresh();
    return () => disposers.forEach((dispose) => dispose());
  }

  /** Reads the permission again and repeats whatever has failed. It never rejects. */
  async refresh(): Promise<void> {
    const permission = await this.services.notifications.getPermission().catch(() => this.permission);
    runInAction(() => (this.permission = permission));
    await this.updateDevice();
  }

  /** Call it after an action that needs an alert. It prompts only a player who has not decided yet. */
  async requestPermission(): Promise<void> {
    if (this.permission !== 'undetermined') return;
    await this.services.notifications.requestPermission();
    await this.refresh();
  }

  takeTappedPath(): string | null {
    const path = this.tappedPath;
    runInAction(() => (this.tappedPath = null));
    return path;
  }

  private get isAllowed(): boolean {
    return this.permission === 'granted' || this.permission === 'inexact';
  }

  private getDeviceState(): DeviceState {
    const { state } = this.session;
    if (state.status === 'starting' || this.permission === null) return undefined;
    if (state.status === 'signedOut' || state.status === 'withoutAlliance') return { hasMembership: false };
    const hasAlerts = state.status === 'active' && state.alliance.isReady && this.isAllowed;
    return { hasMembership: true, alerts: hasAlerts ? listDeviceAlerts(state.alliance) : [] };
  }

  private async updateDevice(): Promise<void> {
    const { notifications } = this.services;
    await this.deviceMutex.runExclusive(async () => {
      const deviceState = this.getDeviceState();
      if (!deviceState) return;
      if (!deviceState.hasMembership) {
        this.registeredSessionToken = null;
        this.takeTappedPath();
      }
      const update = deviceState.hasMembership ? notifications.setAlerts(deviceState.alerts) : notifications.clear();
      const hasFailed = await update.then(
        () => false,
        () => true,
      );
      runInAction(() => (this.hasSchedulingFailed = hasFailed && deviceState.hasMembership));
    });
    // Registration needs the network, so it must not hold up alerts. The next refresh repeats a failed one.
    await this.registrationMutex.runExclusive(() => this.registerPushToken()).catch(() => {});
  }

  private async registerPushToken(): Promise<void> {
    const { state, api } = this.session;
    const sessionToken = api.token;
    if (state.status !== 'active' && state.status !== 'pending') return;
    if (!this.isAllowed || sessionToken === this.registeredSessionToken) return;
    const pushToken = await this.services.notifications.getPushToken();
    if (pushToken === null || api.token !== sessionToken) return;
    const path = `/users/${state.account.id}/push-token`;
    await api.request({ method: 'PUT', path, body: { pushToken }, reply: v.unknown() });
    this.registeredSessionToken = sessionToken;
  }
}

function listDeviceAlerts({ view, actor, clock }: AllianceStore): DeviceAlert[] {
  return listAlerts(view, actor.memberId, clock.observeMinute()).map((alert) => ({
    id: `${alert.category}.${alert.key}`,
    category: alert.category,
    firesAt: clock.toDeviceTime(alert.firesAt),
    repeatsWeekly: alert.repeatsWeekly ?? false,
    ...describeAlert(alert),
  }));
}
