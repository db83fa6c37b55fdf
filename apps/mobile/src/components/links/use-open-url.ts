import { Linking } from "react-native";

import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenUrl(): (url: string, failureMessage?: string) => Promise<void> {
  const translate = useTranslate();
  const { showToast } = useToast();

  return async function openUrl(url, failureMessage) {
    const message = failureMessage ?? translate("taskDetail.linkFailed");
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message });
    }
  };
}
