import { noop } from "es-toolkit";

import { createApiClient, type ServerConnection } from "@/api/client";
import { createResponseError } from "@/api/errors";
import { type AuthSession, readAuthSession, writeAuthSession } from "@/data/account/auth-session";
import { listKeys } from "@/data/storage/storage-keys";
import { RetryTimer } from "@/data/sync/retry-timer";
import { logUnexpectedError } from "@/data/sync/sync-failure";
import type { KeyValueStorage } from "@/platform/storage/types";

const KEY_PREFIX = "daybranch:endedSession:";

type SessionRevokerOptions = {
  server: ServerConnection;
  storage: KeyValueStorage;
  onAccountDeleted: (session: AuthSession) => Promise<void>;
};

/**
 * Stores each session that ended on this device until the server has answered its sign-out.
 * That answer also reports a deleted account, which a socket's close code or a download cannot.
 */
export class SessionRevoker {
  private readonly retryTimer = new RetryTimer(() => void this.revokeStoredSessions());

  constructor(private readonly options: SessionRevokerOptions) {}

  /** A full storage is ignored, so that it cannot prevent a sign-out. */
  async storeSession(session: AuthSession): Promise<void> {
    const key = KEY_PREFIX + session.token;
    await Promise.allSettled([writeAuthSession(this.options.storage, session, key)]);
  }

  /** Never rejects. A failure schedules a retry of the stored sessions. */
  async revokeSession(session: AuthSession): Promise<void> {
    try {
      await this.sendSignOut(session);
      await this.options.storage.removeItem(KEY_PREFIX + session.token);
    } catch (error) {
      logUnexpectedError(error);
      this.retryTimer.scheduleRetry();
    }
  }

  async revokeStoredSessions(): Promise<void> {
    const { storage } = this.options;
    for (const key of await listKeys(storage, KEY_PREFIX)) {
      const session = await readAuthSession(storage, key);
      if (session) {
        await this.revokeSession(session);
      }
    }
  }

  stop(): void {
    this.retryTimer.cancelRetry();
  }

  private async sendSignOut(session: AuthSession): Promise<void> {
    const api = createApiClient(this.options.server, {
      token: session.token,
      onUnauthorized: noop,
    });
    const { response, error } = await api.POST("/auth/signout");
    if (error?.code === "account_deleted") {
      await this.options.onAccountDeleted(session);
    } else if (!response.ok && response.status !== 401) {
      throw createResponseError(response.status, error);
    }
  }
}
