import { hasErrorCode } from "@/api/errors";
import type { Account } from "@/data/account/account";
import { readAuthSession } from "@/data/account/auth-session";
import { device } from "@/data/account/device";
import {
  applyNotificationButton,
  completeOccurrence,
} from "@/features/notifications/button-actions";
import type { Services } from "@/services/types";

import { runWithAccount } from "./background-account";
import { clearDisplays, updateDisplays } from "./system-displays";

type Edit = (account: Account) => Promise<void>;

/** Must run when the entry module loads, because a background launch renders no component. */
export function defineBackgroundTasks(services: Services): void {
  services.backgroundTask?.registerHandler(() => runBackgroundSync(services));
  services.registerButtonTask?.((response) =>
    runBackgroundSync(services, (account) => applyNotificationButton(account, response)),
  );
  services.widgets?.registerEventHandler?.((task) =>
    runBackgroundSync(
      services,
      task && ((account): Promise<void> => completeOccurrence(account, task)),
    ),
  );
}

/** Applies `edit` and syncs once. The displays are updated first, as the network may be slow. */
export function runBackgroundSync(services: Services, edit?: Edit): Promise<void> {
  return runWithAccount(services.server, async (account) => {
    if (!account) {
      return clearDisplays(services);
    }
    await account.phoneCalendars?.readChosenCalendars();
    if (await hasCurrentData(account)) {
      await edit?.(account);
      await updateDisplays(account, services);
    }

    await account.engine.requestSync();
    if (hasErrorCode(account.engine.lastError, "account_deleted")) {
      // The session stays, so that the next launch reports the deletion.
      await account.removeStoredData();
      return clearDisplays(services);
    }
    if (await hasCurrentData(account)) {
      await updateDisplays(account, services);
      // The system suspends the app before the engine's delayed save would run.
      await account.store.saveCache();
    }
  });
}

/** False before the first sync, and after a sign-out. */
async function hasCurrentData({ session, store }: Account): Promise<boolean> {
  return (
    store.hasSynced && (await readAuthSession(device.keyValueStorage))?.token === session.token
  );
}
