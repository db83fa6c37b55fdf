import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useAuthSession } from "@/data/auth/hooks";
import { type LinkRequest, openLinkRequest } from "@/features/link-requests/link-request";
import { useTranslate } from "@/i18n";

/** Passes a link's request to `LinkRequestSheets`, and returns to the screen under the link. */
export function LinkScreen({ readRequest }: { readRequest: () => Promise<LinkRequest> }): null {
  const translate = useTranslate();
  const { showToast } = useToast();
  const isSignedIn = useAuthSession() !== null;

  const handleLink = useEffectEvent(async () => {
    try {
      openLinkRequest(await readRequest());
      if (!isSignedIn) {
        showToast({ message: translate("links.signInFirst") });
      }
    } catch {
      showToast({ message: translate("links.unreadable") });
    }

    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(isSignedIn ? "/" : "/sign-in");
    }
  });

  useEffect(() => void handleLink(), []);
  return null;
}
