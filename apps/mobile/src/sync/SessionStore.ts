import { AccountSchema, SessionSchema, type Account } from '@alliance/core/accounts/schemas';
import type { DeleteAccountInput } from '@alliance/core/personalData/schemas';
import { Mutex } from 'async-mutex';
import { makeObservable, observableRef, runInAction } from 'mobx';
import * as v from 'valibot';
import { AllianceStore } from './AllianceStore.ts';
import { ApiClient, type ApiRequest } from './ApiClient.ts';
import { migrateLocalDatabase } from './localSchema.ts';
import { createSettingStatement, readSetting } from './localSettings.ts';
import type { ShowNotice } from './notices.ts';
import { CLEAR_REPLICA_STATEMENTS, createClientIdStatement } from './ReplicaStorage.ts';
import { ServerClock } from './ServerClock.ts';
import type { SyncServices } from './syncServices.ts';

export type SessionState =
  | { status: 'starting' }
  /** `expiredAccount` keeps its queue on this phone until the same user signs in again. */
  | { status: 'signedOut'; expiredAccount: Account | null }
  | { status: 'withoutAlliance' | 'pending'; account: Account }
  | { status: 'active'; account: Account; alliance: AllianceStore };

/** The signed-in account, and the alliance store that its membership opens. */
export class SessionStore {
  state: SessionState = { status: 'starting' };
  readonly api: ApiClient;
  readonly clock: ServerClock;
  private readonly services: SyncServices;
  private readonly showNotice: ShowNotice;
  /** Serializes state transitions, each of which writes to storage. */
  private readonly mutex = new Mutex();
  /** The account that the stored cache and queue belong to. */
  private storedAccount: Account | null = null;
  private alliance?: AllianceStore;
  private unsubscribe = (): void => {};

  constructor(services: SyncServices, showNotice: ShowNotice) {
    this.services = services;
    this.showNotice = showNotice;
    this.api = new ApiClient(services, () => void this.expireSession());
    this.clock = new ServerClock(services.deviceClock, (offset) => {
      // The next reply sets the offset again, so a failed write loses nothing.
      services.database.runTransaction([createSettingStatement('clockOffset', offset)]).catch(() => {});
    });
    makeObservable(this, { state: observableRef });
  }

  /** Resumes the stored session without waiting for the network. */
  async start(): Promise<void> {
    const { database, keychain } = this.services;
    await this.mutex.runExclusive(async () => {
      await migrateLocalDatabase(database);
      this.clock.setOffset((await readSetting(database, 'clockOffset', v.number())) ?? 0);
      this.storedAccount = (await readSetting(database, 'account', v.nullable(AccountSchema))) ?? null;
      // The iOS keychain outlives an uninstall, so a token counts only beside a stored account.
      this.api.token = this.storedAccount && (await keychain.getToken());
      await this.enterStoredState();
      this.unsubscribe = this.services.subscribeToConnectivity(() => this.handleConnectivityChange());
    });
    if (this.state.status !== 'active') this.refreshAccountInBackground();
  }

  stop(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.unsubscribe();
      await this.closeAlliance();
    });
  }

  /** Calls a route that replies with a session, such as `/auth/sign-in`. Throws its refusal. */
  async signIn(path: string, credentials: object): Promise<void> {
    const { token, account } = await this.api.request({
      method: 'POST',
      path,
      body: { ...credentials, deviceName: this.services.deviceName },
      reply: SessionSchema,
    });
    await this.mutex.runExclusive(async () => {
      // The account is stored first, so that a crash cannot pair this token with another user's queue.
      await this.storeAccount(account);
      await this.services.database.runTransaction([createClientIdStatement(this.services.createId())]);
      await this.services.keychain.setToken(token);
      this.api.token = token;
      await this.enterStoredState();
    });
  }

  /** Deletes the token, cache, queue and drafts. It also works offline; the server's session then expires unused. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.closeAlliance();
      this.api.request({ method: 'POST', path: '/auth/sign-out', reply: v.unknown() }).catch(() => {});
      await this.clearSession();
    });
  }

  /** Deletes the account on the server, and then everything on this phone. Throws the server's refusal. */
  deleteAccount(userId: string, input: DeleteAccountInput): Promise<void> {
    // Holding the mutex keeps the socket's closing from being reported as an expired session.
    return this.mutex.runExclusive(async () => {
      await this.api.request({ method: 'POST', path: `/users/${userId}/deletion`, body: input, reply: v.unknown() });
      await this.clearSession();
    });
  }

  /** Calls a route that replies with the account, such as `POST /alliances`. Throws its refusal. */
  async updateAccount(request: Omit<ApiRequest<Account>, 'reply'>): Promise<void> {
    const { token } = this.api;
    const account = await this.api.request({ ...request, reply: AccountSchema });
    await this.mutex.runExclusive(async () => {
      if (this.api.token !== token) return;
      await this.storeAccount(account);
      await this.enterStoredState();
    });
  }

  async refreshAccount(): Promise<void> {
    if (!this.storedAccount || !this.api.token) return;
    const { id, membership } = this.storedAccount;
    await this.updateAccount({ method: 'GET', path: `/users/${id}` });
    if (membership?.status === 'pending' && this.state.status === 'withoutAlliance') {
      this.showNotice({ type: 'joinRequestDeclined', allianceName: membership.allianceName });
    }
  }

  private async clearSession(): Promise<void> {
    this.api.token = null;
    await this.storeAccount(null);
    await this.services.keychain.deleteToken();
    await this.enterStoredState();
  }

  private refreshAccountInBackground(): void {
    // The next connectivity change tries again.
    this.refreshAccount().catch(() => {});
  }

  private handleConnectivityChange(): void {
    this.clock.tick();
    if (this.state.status === 'active') void this.state.alliance.reconnect();
    else this.refreshAccountInBackground();
  }

  private expireSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.api.token === null) return;
      this.api.token = null;
      await this.closeAlliance();
      await this.enterStoredState();
      this.showNotice({ type: 'sessionExpired' });
      await this.services.keychain.deleteToken();
    });
  }

  private async endMembership(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      const account = this.storedAccount;
      if (!account?.membership) return;
      await this.storeAccount({ ...account, membership: null });
      await this.enterStoredState();
      this.showNotice({ type: 'membershipEnded', allianceName: account.membership.allianceName });
    });
    this.refreshAccountInBackground();
  }

  /** Stores `account`, and clears the cache and queue unless they belong to the same user and alliance. */
  private async storeAccount(account: Account | null): Promise<void> {
    const keepsReplica =
      getReplicaOwner(account) !== null && getReplicaOwner(account) === getReplicaOwner(this.storedAccount);
    if (!keepsReplica) await this.closeAlliance();
    await this.services.database.runTransaction([
      createSettingStatement('account', account),
      ...(keepsReplica ? [] : CLEAR_REPLICA_STATEMENTS),
    ]);
    this.storedAccount = account;
  }

  private async enterStoredState(): Promise<void> {
    const state = await this.createStoredState();
    runInAction(() => (this.state = state));
  }

  private async createStoredState(): Promise<SessionState> {
    const account = this.storedAccount;
    if (!account || this.api.token === null) return { status: 'signedOut', expiredAccount: account };
    if (!account.membership) return { status: 'withoutAlliance', account };
    if (account.membership.status === 'pending') return { status: 'pending', account };
    const { services, api, clock, showNotice } = this;
    const { allianceId } = account.membership;
    this.alliance ??= await AllianceStore.open({
      services,
      api,
      clock,
      showNotice,
      allianceId,
      onMembershipEnded: () => void this.endMembership(),
    });
    return { status: 'active', account, alliance: this.alliance };
  }

  private async closeAlliance(): Promise<void> {
    await this.alliance?.close();
    this.alliance = undefined;
  }
}

function getReplicaOwner(account: Account | null): string | null {
  return account?.membership?.status === 'active' ? `${account.id} ${account.membership.allianceId}` : null;
}
