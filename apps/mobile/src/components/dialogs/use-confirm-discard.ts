import { useTranslate } from "@/i18n";

import { useDialog } from "./use-dialog";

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
