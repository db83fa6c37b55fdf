import { noop } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";

import { device } from "@/data/account/device";
import { subscribeToConnectivity } from "@/platform/connectivity";
import { useServices } from "@/services/provider";

import { AuthStore } from "./auth-store";
import { AuthStoreContext } from "./hooks";

/** Renders `children` once the stored session and its data are open. */
export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const { server } = useServices();
  const [authStore, setAuthStore] = useState<AuthStore | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const pendingStore = AuthStore.open(server, device);
    pendingStore.then(setAuthStore, setError);
    const unsubscribeFromConnectivity = subscribeToConnectivity((isConnected) => {
      if (isConnected) {
        void pendingStore.then((store) => store.sessionRevoker.revokeStoredSessions(), noop);
      }
    });
    return (): void => {
      unsubscribeFromConnectivity();
      void pendingStore.then((store) => store.close(), noop);
    };
  }, [server]);

  if (error) {
    throw error;
  }
  return authStore && <AuthStoreContext value={authStore}>{children}</AuthStoreContext>;
}
