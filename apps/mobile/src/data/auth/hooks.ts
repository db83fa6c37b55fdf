import { noop } from "es-toolkit";
import { createContext, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { ApiClient } from "@/api/client";
import type { User } from "@/domain/tables/rows";
import { useRequiredContext } from "@/lib/use-required-context";

import type { AuthState, AuthStore } from "./auth-store";

export const AuthStoreContext = createContext<AuthStore | null>(null);

export function useAuthStore(): AuthStore {
  return useRequiredContext(AuthStoreContext, "AuthStoreContext");
}

export function useAuthState(): AuthState {
  return useStore(useAuthStore().state);
}

export function useIsSignedIn(): boolean {
  return useAuthState().account !== null;
}

/** Returns a client that sends the session's token, if there is a session. */
export function useApiClient(): ApiClient {
  const { anonymousApi } = useAuthStore();
  return useAuthState().account?.api ?? anonymousApi;
}

/** Returns `undefined` without a session and until the first pull has ended. */
export function useOptionalUser(): User | undefined {
  const { account } = useAuthState();
  return useSyncExternalStore(
    (listener) => account?.store.state.subscribe(listener) ?? noop,
    () => account?.store.state.getState().tables.users.get(account.session.userId),
  );
}
