import { type Href, router, useGlobalSearchParams, useSegments } from "expo-router";
import { useEffect, useRef } from "react";

import { useAuthSession, useOptionalUser } from "@/data/auth/hooks";

/** If a link started the app while nobody was signed in, opens its screen after Sign in. */
export function RedirectAfterSignIn(): null {
  const isSignedIn = useAuthSession() !== null;
  const hasSynced = useOptionalUser() !== undefined;
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams();

  const isAccountRoute = segments[0] === "(app)";
  const currentHref = { pathname: `/${segments.join("/")}`, params } as Href;
  const requestedHrefRef = useRef(isAccountRoute && !isSignedIn ? currentHref : null);

  useEffect(() => {
    // The account's screens are mounted only after the first sync.
    if (hasSynced && isAccountRoute && requestedHrefRef.current) {
      router.navigate(requestedHrefRef.current);
      requestedHrefRef.current = null;
    }
  }, [hasSynced, isAccountRoute]);

  return null;
}
