import { noop } from "es-toolkit";

import { type Account, openAccount } from "@/data/account/account";
import { readAuthSession } from "@/data/account/auth-session";
import { device } from "@/data/account/device";
import type { PushService } from "@/services/push";
import type { Services } from "@/services/types";

import { updateNotifications } from "./update-notifications";

let sharedAccount: Account | null = null;

/** Shares the account of a suspended app with the background task. Returns a cleanup function. */
export function shareAccountWithBackgroundSync(account: Account): () => void {
  sharedAccount = account;
  return () => {
    sharedAccount = null;
  };
}

/** Syncs once, then shows the new messages and schedules the next reminders. */
export async function runBackgroundSync({
  server,
  push,
}: Pick<Services, "server" | "push">): Promise<void> {
  if (sharedAccount) {
    return syncAndNotify(sharedAccount, push);
  }

  const session = await readAuthSession(device.keyValueStorage);
  if (!session) {
    return;
  }
  // An expired session is handled at the next app launch, which opens Sign in.
  const account = await openAccount({ session, server, device, onUnauthorized: noop });
  try {
    await syncAndNotify(account, push);
  } finally {
    account.close();
  }
}

async function syncAndNotify(account: Account, push: PushService): Promise<void> {
  await account.engine.requestSync();
  const isSignedIn =
    (await readAuthSession(device.keyValueStorage))?.token === account.session.token;
  if (!isSignedIn || !account.store.hasSynced) {
    return;
  }

  await updateNotifications(account, push);
  // The system suspends the app before the engine's delayed save would run.
  await account.store.saveCache();
}
