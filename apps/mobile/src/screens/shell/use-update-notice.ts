import { reloadAppAsync } from "expo";
import { useEffect } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";
import { subscribeToUpdates } from "@/platform/app-updates";

/** Offers a new release instead of loading it, which would discard a form that is being filled. */
export function useUpdateNotice(): void {
  const translate = useTranslate();
  const { showToast } = useToast();
  useEffect(
    () =>
      subscribeToUpdates(() =>
        showToast({
          message: translate("web.updateReady"),
          actions: [{ label: translate("web.reload"), onPress: () => void reloadAppAsync() }],
        }),
      ),
    [showToast, translate],
  );
}
