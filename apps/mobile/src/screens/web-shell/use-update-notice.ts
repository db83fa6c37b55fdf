import { reloadAppAsync } from "expo";
import { useEffect } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useIsSignedIn } from "@/data/auth/hooks";
import { useTranslate } from "@/i18n";
import { subscribeToUpdates } from "@/platform/browser/app-updates";

/** Offers a new release instead of loading it, which would discard a form that is being filled. */
export function useUpdateNotice(): void {
  const translate = useTranslate();
  const { showToast } = useToast();
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    return subscribeToUpdates(() =>
      showToast({
        message: translate("web.updateReady"),
        actions: [{ label: translate("web.reload"), onPress: () => void reloadAppAsync() }],
      }),
    );
  }, [isSignedIn, showToast, translate]);
}
