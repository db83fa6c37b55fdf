import { noop } from "es-toolkit";

import type { ServerConnection } from "@/api/client";
import { type Account, openAccount } from "@/data/account/account";
import { readAuthSession } from "@/data/account/auth-session";
import { device } from "@/data/account/device";

/** The account of the mounted app, which may be suspended. */
let appAccount: Account | null = null;
/** The account that overlapping background runs share, so that each sees the others' changes. */
let backgroundAccount: Promise<Account | null> | null = null;
let runCount = 0;

/** Makes background runs use the app's `account`. Returns a cleanup function. */
export function shareAppAccount(account: Account): () => void {
  appAccount = account;
  return () => {
    // Android may mount the app in a new activity before it unmounts the old one.
    if (appAccount === account) {
      appAccount = null;
    }
  };
}

async function openStoredAccount(server: ServerConnection): Promise<Account | null> {
  const session = await readAuthSession(device.keyValueStorage);
  // An expired session is handled at the next app launch, which opens Sign in.
  return session && openAccount({ session, server, device, onUnauthorized: noop });
}

/** Runs `operation` with the signed-in user's account, or with null if nobody is signed in. */
export async function runWithAccount(
  server: ServerConnection,
  operation: (account: Account | null) => Promise<void>,
): Promise<void> {
  if (appAccount) {
    return operation(appAccount);
  }

  backgroundAccount ??= openStoredAccount(server);
  runCount += 1;
  let account: Account | null = null;
  try {
    account = await backgroundAccount;
    await operation(account);
  } finally {
    runCount -= 1;
    if (runCount === 0) {
      backgroundAccount = null;
      account?.close();
    }
  }
}
