import { noop } from "es-toolkit";
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from "react";

import { device } from "@/data/account/device";
import { useRequiredContext } from "@/lib/use-required-context";
import { subscribeToConnectivity } from "@/platform/connectivity";
import { useServices } from "@/services/provider";

import type { AuthStore } from "./auth-store";
import { AuthStoreLoader } from "./auth-store-loader";
import { AuthStoreContext } from "./hooks";

const LoaderContext = createContext<AuthStoreLoader | null>(null);

/**
 * Keeps the account open while `AuthProvider` remounts, so it must be above the router. The router
 * remounts its root layout for a history entry that it has no state for.
 */
export function AuthLoaderProvider({ children }: { children: ReactNode }): ReactElement {
  const { server } = useServices();
  const [loader] = useState(() => new AuthStoreLoader(server, device));
  useEffect(() => (): void => loader.closeStore(), [loader]);
  return <LoaderContext value={loader}>{children}</LoaderContext>;
}

export function useAuthStoreLoader(): AuthStoreLoader {
  return useRequiredContext(LoaderContext, "AuthLoaderProvider");
}

/** Renders `children` once the stored session and its data are open. */
export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const loader = useAuthStoreLoader();
  const [authStore, setAuthStore] = useState<AuthStore | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const pendingStore = loader.loadStore();
    pendingStore.then(setAuthStore, setError);
    return subscribeToConnectivity((isConnected) => {
      if (isConnected) {
        void pendingStore.then((store) => store.sessionRevoker.revokeStoredSessions(), noop);
      }
    });
  }, [loader]);

  if (error) {
    throw error;
  }
  return authStore && <AuthStoreContext value={authStore}>{children}</AuthStoreContext>;
}
