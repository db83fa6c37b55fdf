import type { LabeledAction } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { useSyncControls } from "@/data/hooks/sync";
import { isOffered, type RejectedChange } from "@/data/queue/pending-change";
import { useTranslate } from "@/i18n";

import { useRetryChanges } from "./use-retry-changes";

type RejectionActions = { retry: LabeledAction; discard: LabeledAction };

/** Returns a function that builds the buttons of a rejected change. Discard needs confirmation. */
export function useRejectionActions(): (change: RejectedChange) => RejectionActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const retryChanges = useRetryChanges();
  const { discardChanges } = useSyncControls();

  async function confirmDiscard(changeId: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("sync.discardTitle"),
      message: translate("sync.discardMessage"),
      confirmLabel: translate("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardChanges([changeId]);
    }
  }

  return (change) => ({
    retry: {
      label: translate(isOffered(change) ? "restore.sendBack" : "common.retry"),
      onPress: () => retryChanges([change.id]),
    },
    discard: { label: translate("common.discard"), onPress: () => confirmDiscard(change.id) },
  });
}
