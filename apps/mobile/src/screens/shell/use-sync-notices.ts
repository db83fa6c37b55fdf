import { useEffect } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useTranslate } from "@/i18n";

/** Tells the user when the server was restored from a backup or the device's storage is full. */
export function useSyncNotices(): void {
  const { engine } = useAccount();
  const { showToast } = useToast();
  const translate = useTranslate();

  useEffect(
    () =>
      engine.state.subscribe((state, previousState) => {
        if (state.serverRestoreCount > previousState.serverRestoreCount) {
          showToast({ message: translate("shell.serverRestored") });
        } else if (state.hasCacheSaveFailed && !previousState.hasCacheSaveFailed) {
          showToast({ message: translate("shell.cacheSaveFailed") });
        }
      }),
    [engine, showToast, translate],
  );
}
