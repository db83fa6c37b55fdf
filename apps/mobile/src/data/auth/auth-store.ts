import { Mutex } from "async-mutex";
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

export type AuthState = {
  account: Account | null;
  /** The e-mail address whose session got a 401. Its queue is still on the device. */
  expiredEmail: string | null;
};

/** Opens and closes the `Account` of the signed-in user. */
export class AuthStore {
  readonly state = createStore<AuthState>(() => ({ account: null, expiredEmail: null }));
  readonly anonymousApi: ApiClient;
  private readonly reloadMutex = new Mutex();

  private constructor(
    private readonly server: ServerConnection,
    private readonly device: Device,
  ) {
    this.anonymousApi = createApiClient(server);
  }

  /** Restores the stored session, if there is one. */
  static async open(server: ServerConnection, device: Device): Promise<AuthStore> {
    const store = new AuthStore(server, device);
    await store.reloadSession();
    return store;
  }

  /** Opens or closes the account to match the stored session, which another tab may change. */
  reloadSession(): Promise<void> {
    return this.reloadMutex.runExclusive(async () => {
      const session = await readAuthSession(this.device.keyValueStorage);
      if (!session) {
        this.close();
        this.state.setState({ account: null });
      } else if (session.token !== this.state.getState().account?.session.token) {
        await this.openSession(session);
      }
    });
  }

  async startSession({ token, user }: Schemas["AuthResponse"]): Promise<void> {
    const session = { token, userId: user.id };
    // With the storage full, the session lasts until the app ends, so that the queue can still sync.
    await Promise.allSettled([writeAuthSession(this.device.keyValueStorage, session)]);
    await this.openSession(session);
  }

  /** Removes the user's data from the device, unsynced changes included. It also works offline. */
  async signOut(): Promise<void> {
    const { account } = this.state.getState();
    if (account) {
      await this.closeAccount(account, null);
      await account.removeStoredData();
      await Promise.allSettled([account.api.POST("/auth/signout")]);
    }
  }

  close(): void {
    this.state.getState().account?.close();
  }

  private async openSession(session: AuthSession): Promise<void> {
    this.close();
    const account = await openAccount({
      session,
      server: this.server,
      device: this.device,
      onUnauthorized: () => void this.expireSession(session),
    });
    this.state.setState({ account, expiredEmail: null });
  }

  private async expireSession(session: AuthSession): Promise<void> {
    const { account } = this.state.getState();
    if (account?.session === session) {
      const user = account.store.state.getState().tables.users.get(session.userId);
      await this.closeAccount(account, user?.email ?? null);
    }
  }

  private async closeAccount(account: Account, expiredEmail: string | null): Promise<void> {
    account.close();
    this.state.setState({ account: null, expiredEmail });
    await removeAuthSession(this.device.keyValueStorage, account.session.token);
  }
}
