import { useEffect, useState } from "react";

import { SESSION_KEY } from "@/data/account/auth-session";
import { useAuthState, useAuthStore } from "@/data/auth/hooks";
import { getQueueKeyPrefix, getUploadKeyPrefix } from "@/data/storage/storage-keys";
import { logUnexpectedError } from "@/data/sync/sync-failure";
import { subscribeToStorageEvents } from "@/platform/browser/storage-events";

/** Reloads the session and both queues when another browser tab writes them. Browser only. */
export function useOtherTabs(): void {
  const authStore = useAuthStore();
  const { account } = useAuthState();
  const [sessionError, setSessionError] = useState<Error | null>(null);

  useEffect(
    () =>
      subscribeToStorageEvents(SESSION_KEY, () => authStore.reloadSession().catch(setSessionError)),
    [authStore],
  );

  useEffect(() => {
    if (!account) {
      return;
    }
    const { session, store, engine, uploadQueue } = account;
    const unsubscribeFromChanges = subscribeToStorageEvents(getQueueKeyPrefix(session.userId), () =>
      store.changeQueue.reloadChanges().then(() => engine.requestSync(), logUnexpectedError),
    );
    const unsubscribeFromUploads = subscribeToStorageEvents(
      getUploadKeyPrefix(session.userId),
      () => uploadQueue.reloadUploads().catch(logUnexpectedError),
    );
    return (): void => {
      unsubscribeFromChanges();
      unsubscribeFromUploads();
    };
  }, [account]);

  if (sessionError) {
    throw sessionError;
  }
}
