import { useEffect } from "react";

import { useIsSignedIn } from "@/data/auth/hooks";
import { useServices } from "@/services/provider";

import { clearDisplays } from "./system-displays";

/** Empties the displays at sign-out, and gives the widgets their first content after installation. */
export function useSignedOutDisplays(): void {
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (!isSignedIn) {
      void clearDisplays(services);
    }
  }, [isSignedIn, services]);
}
