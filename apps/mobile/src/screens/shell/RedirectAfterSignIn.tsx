import { type Href, router, useGlobalSearchParams, useSegments } from "expo-router";
import { useDeferredValue, useEffect, useEffectEvent, useRef } from "react";

import { useAuthSession, useAuthStore, useOptionalUser } from "@/data/auth/hooks";

/** Without `userId`, the screen opens for any user. */
type Destination = { href: Href; userId?: string };

/** After Sign in, opens the screen of the link that started the app, or of the expired session. */
export function RedirectAfterSignIn(): null {
  const authStore = useAuthStore();
  const isSignedIn = useAuthSession() !== null;
  // Deferred like AccountStack, so that it is set in the commit that mounts the account's screens.
  const userId = useDeferredValue(useOptionalUser()?.id);
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams();

  const isAccountRoute = segments[0] === "(app)";
  const href = { pathname: `/${segments.join("/")}`, params } as Href;
  const destinationRef = useRef<Destination | null>(
    isAccountRoute && !isSignedIn ? { href } : null,
  );

  const saveDestination = useEffectEvent(() => {
    destinationRef.current = isAccountRoute && userId ? { href, userId } : null;
  });

  useEffect(
    () =>
      authStore.state.subscribe(({ expiredEmail }, previousState) => {
        if (expiredEmail !== null && previousState.account) {
          saveDestination();
        }
      }),
    [authStore],
  );

  useEffect(() => {
    const destination = destinationRef.current;
    if (!userId || !isAccountRoute || !destination) {
      return;
    }
    destinationRef.current = null;
    if ((destination.userId ?? userId) === userId) {
      router.navigate(destination.href);
    }
  }, [userId, isAccountRoute]);

  return null;
}
