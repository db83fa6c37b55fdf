import { type Href, router, useGlobalSearchParams, useSegments } from "expo-router";
import { useDeferredValue, useEffect, useEffectEvent, useRef } from "react";

import { useAuthStore, useIsSignedIn, useOptionalUser } from "@/data/auth/hooks";

/** Without `userId`, the screen opens for any user. */
type Destination = { href: Href; userId?: string };

/** After Sign in, opens the screen of the link that started the app, or of the expired session. */
export function RedirectAfterSignIn(): null {
  const authStore = useAuthStore();
  const isSignedIn = useIsSignedIn();
  // Deferred like AccountStack, so that it is set in the commit that mounts the account's screens.
  const userId = useDeferredValue(useOptionalUser()?.id);
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams();

  const isAccountRoute = segments[0] === "(app)";
  const href = { pathname: `/${segments.join("/")}`, params } as Href;
  const destinationRef = useRef(getInitialDestination());

  function getInitialDestination(): Destination | null {
    if (!isSignedIn) {
      return isAccountRoute ? { href } : null;
    }
    // An invitation to an address without an account links to Sign up. Team explains it instead.
    const isInvitation = segments.at(-1) === "sign-up" && params.email !== undefined;
    return isInvitation ? { href: { pathname: "/team", params } } : null;
  }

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
