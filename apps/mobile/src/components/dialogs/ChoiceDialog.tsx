import { type ReactElement, useEffect } from "react";
import { Alert, type AlertButton, Platform } from "react-native";

import { useTranslate } from "@/i18n";

import { type ChoiceRequest, DialogCard } from "./DialogCard";

// An Android alert has three buttons, and one of them is Cancel.
const MAX_ANDROID_CHOICE_COUNT = 2;

/** Shows `request` as a system alert. */
export function ChoiceDialog({ request }: { request: ChoiceRequest }): ReactElement | null {
  const translate = useTranslate();
  const cancelLabel = request.cancelLabel ?? translate("common.cancel");
  const fitsSystemAlert =
    Platform.OS === "ios" || request.buttons.length <= MAX_ANDROID_CHOICE_COUNT;

  useEffect(() => {
    if (fitsSystemAlert) {
      showSystemAlert(request, cancelLabel);
    }
  }, [fitsSystemAlert, request, cancelLabel]);

  return fitsSystemAlert ? null : <DialogCard request={request} />;
}

function showSystemAlert(
  { title, message, buttons, onCancel }: ChoiceRequest,
  cancelLabel: string,
): void {
  const choiceButtons = buttons.map(({ label, isDestructive, onPress }): AlertButton => ({
    text: label,
    style: isDestructive ? "destructive" : "default",
    onPress,
  }));
  const cancelButton: AlertButton = { text: cancelLabel, style: "cancel", onPress: onCancel };
  Alert.alert(title, message, [cancelButton, ...choiceButtons], {
    cancelable: true,
    onDismiss: onCancel,
  });
}
