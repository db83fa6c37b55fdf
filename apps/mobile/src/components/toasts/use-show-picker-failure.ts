import { Linking } from "react-native";

import { useTranslate } from "@/i18n";
import { PermissionDeniedError } from "@/platform/permission-error";

import { useToast } from "./use-toast";

/** Returns a function that shows `message`, or for a refused permission the way to grant it. */
export function useShowPickerFailure(): (error: unknown, message: string) => void {
  const translate = useTranslate();
  const { showToast } = useToast();

  return function showPickerFailure(error, message) {
    if (error instanceof PermissionDeniedError) {
      showToast({
        message: translate(`device.denied.${error.permission}`),
        actions: [
          { label: translate("more.rows.settings"), onPress: () => Linking.openSettings() },
        ],
      });
    } else {
      showToast({ message });
    }
  };
}
