import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useTranslate } from "@/i18n";

import { useDialog } from "./use-dialog";

/** Asks before the screen closes while `isDirty`. Call `allowLeaving` once the input is saved. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { allowLeaving };
}

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const translate = useTranslate();
  const dialog = useDialog();

  return function confirmDiscard(): Promise<boolean> {
    return dialog.confirm({
      title: translate("common.discardTitle"),
      message: translate("common.discardMessage"),
      confirmLabel: translate("common.discard"),
      cancelLabel: translate("common.keepEditing"),
      isDestructive: true,
    });
  };
}
