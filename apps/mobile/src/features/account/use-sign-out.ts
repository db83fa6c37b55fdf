import { compact } from "es-toolkit";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useAuthStore } from "@/data/auth/hooks";
import { useSyncStatus } from "@/data/hooks/sync";
import { usePendingUploads } from "@/data/hooks/uploads";
import { useTranslate } from "@/i18n";

/** Returns a function that signs out after a confirmation dialog, which lists unsynced data. */
export function useSignOut(): () => Promise<void> {
  const translate = useTranslate();
  const dialog = useDialog();
  const authStore = useAuthStore();
  const pendingCount = useSyncStatus("pendingCount");
  const rejectedCount = useSyncStatus("rejectedCount");
  const unreadableChangeCount = useSyncStatus("unreadableChangeCount");
  const unsyncedCount = pendingCount + rejectedCount + unreadableChangeCount;
  const uploadCount = usePendingUploads().length;

  return async function confirmSignOut() {
    const warnings = compact([
      unsyncedCount > 0 && translate("auth.signOut.unsynced", { count: unsyncedCount }),
      uploadCount > 0 && translate("uploads.lostOnSignOut", { count: uploadCount }),
    ]);
    const isConfirmed = await dialog.confirm({
      title: translate("auth.signOut.title"),
      message: warnings.length > 0 ? warnings.join(" ") : translate("auth.signOut.message"),
      confirmLabel: translate("auth.signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await authStore.signOut();
    }
  };
}
