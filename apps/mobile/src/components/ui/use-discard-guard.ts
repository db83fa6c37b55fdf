import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useTranslate } from "@/i18n";

import { useDialog } from "./use-dialog";

/** Asks before the screen closes while `isDirty`. Call `allowLeaving` once the input is saved. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const translate = useTranslate();
  const dialog = useDialog();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialog.confirm({
      title: translate("common.discardTitle"),
      message: translate("common.discardMessage"),
      confirmLabel: translate("common.discard"),
      cancelLabel: translate("common.keepEditing"),
      isDestructive: true,
    });
  }

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { allowLeaving };
}
