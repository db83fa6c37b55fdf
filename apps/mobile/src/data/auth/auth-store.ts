import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { type ApiClient, createApiClient, type ServerConnection } from "@/api/client";
import { type Account, type Device, openAccount } from "@/data/account/account";
import {
  type AuthSession,
  readAuthSession,
  removeAuthSession,
  writeAuthSession,
} from "@/data/account/auth-session";
import type { Schemas } from "@/domain/tables/rows";

import { SessionRevoker } from "./session-revoker";

export type AuthState = {
  account: Account | null;
  /** The e-mail address whose session got a 401. Its queue is still on the device. */
  expiredEmail: string | null;
  /** True from the deletion of the last account until the user has seen the notice. */
  isAccountDeleted: boolean;
  /** Whether any account has ever been open on this device. */
  hasSignedIn: boolean;
};

export const HAS_SIGNED_IN_KEY = "daybranch:hasSignedIn";

const SIGNED_OUT_STATE = { account: null, expiredEmail: null, isAccountDeleted: false };

/** Opens and closes the `Account` of the signed-in user. */
export class AuthStore {
  readonly state = createStore<AuthState>(() => ({ ...SIGNED_OUT_STATE, hasSignedIn: false }));
  readonly anonymousApi: ApiClient;
  readonly sessionRevoker: SessionRevoker;
  private readonly reloadMutex = new Mutex();
  /** May still be saving its cache, which only its own `removeStoredData` waits for. */
  private expiredAccount: Account | null = null;

  private constructor(
    private readonly server: ServerConnection,
    private readonly device: Device,
  ) {
    this.anonymousApi = createApiClient(server);
    this.sessionRevoker = new SessionRevoker({
      server,
      storage: device.keyValueStorage,
      onAccountDeleted: (session): Promise<void> => this.handleReportedDeletion(session),
    });
  }

  /** Restores the stored session, if there is one. */
  static async open(server: ServerConnection, device: Device): Promise<AuthStore> {
    const store = new AuthStore(server, device);
    const hasSignedIn = (await device.keyValueStorage.getItem(HAS_SIGNED_IN_KEY)) !== null;
    store.state.setState({ hasSignedIn });
    await store.reloadSession();
    void store.sessionRevoker.revokeStoredSessions();
    return store;
  }

  /** Opens or closes the account to match the stored session, which another tab may change. */
  reloadSession(): Promise<void> {
    return this.reloadMutex.runExclusive(async () => {
      const session = await readAuthSession(this.device.keyValueStorage);
      if (!session) {
        this.state.getState().account?.close();
        this.state.setState({ account: null });
      } else if (session.token !== this.state.getState().account?.session.token) {
        await this.openSession(session);
      }
    });
  }

  async startSession({ token, user }: Schemas["AuthResponse"]): Promise<void> {
    const { account } = this.state.getState();
    if (account && account.session.userId !== user.id) {
      await this.signOutReplacedUser(account);
    }
    const session = { token, userId: user.id };
    // With the storage full, the session lasts until the app ends, so that the queue can still sync.
    await Promise.allSettled([writeAuthSession(this.device.keyValueStorage, session)]);
    await this.openSession(session);
  }

  /** Removes the user's data from the device, unsynced changes included. It also works offline. */
  async signOut(): Promise<void> {
    const { account } = this.state.getState();
    if (account) {
      await this.endSession(account);
      await account.removeStoredData();
      await this.sessionRevoker.revokeSession(account.session);
    }
  }

  /** Removes the data of an `account` that the server has deleted. */
  async removeDeletedAccount(account: Account): Promise<void> {
    account.close();
    const { account: currentAccount } = this.state.getState();
    if (currentAccount === null || currentAccount === account) {
      this.state.setState({ ...SIGNED_OUT_STATE, isAccountDeleted: true });
    }
    await account.removeStoredData();
    await removeAuthSession(this.device.keyValueStorage, account.session.token);
  }

  dismissDeletionNotice(): void {
    this.state.setState({ isAccountDeleted: false });
  }

  close(): void {
    this.state.getState().account?.close();
    this.sessionRevoker.stop();
  }

  private async openSession(session: AuthSession): Promise<void> {
    this.state.getState().account?.close();
    const account = await this.loadAccount(session, () => void this.expireSession(session));
    this.expiredAccount = null;
    this.state.setState({ ...SIGNED_OUT_STATE, account, hasSignedIn: true });
    this.device.keyValueStorage.setItem(HAS_SIGNED_IN_KEY, "true").catch(noop);
  }

  private loadAccount(session: AuthSession, onUnauthorized = noop): Promise<Account> {
    return openAccount({ session, server: this.server, device: this.device, onUnauthorized });
  }

  /** Keeps the data: after a server restore, this device may have the only copy. */
  private async expireSession(session: AuthSession): Promise<void> {
    const { account } = this.state.getState();
    if (account?.session === session) {
      const user = account.store.state.getState().tables.users.get(session.userId);
      this.expiredAccount = account;
      await this.endSession(account, user?.email);
      await this.sessionRevoker.revokeSession(session);
    }
  }

  /** The user was not asked, so changes that cannot sync now stay for their next sign-in. */
  private async signOutReplacedUser(account: Account): Promise<void> {
    await account.engine.requestSync();
    await this.endSession(account);
    await account.removeSyncedData();
    await this.sessionRevoker.revokeSession(account.session);
  }

  private async handleReportedDeletion(session: AuthSession): Promise<void> {
    const { expiredAccount } = this;
    const isLoaded = expiredAccount?.session.userId === session.userId;
    await this.removeDeletedAccount(isLoaded ? expiredAccount : await this.loadAccount(session));
  }

  private async endSession(account: Account, expiredEmail: string | null = null): Promise<void> {
    account.close();
    this.state.setState({ account: null, expiredEmail });
    await this.sessionRevoker.storeSession(account.session);
    await removeAuthSession(this.device.keyValueStorage, account.session.token);
  }
}
