import { useDialog } from "@/components/ui/use-dialog";
import { useAuthControls } from "@/data/auth/hooks";
import { useSyncStatus } from "@/data/sync/hooks";
import { useTranslate } from "@/i18n";

/** Returns a function that signs out after a confirmation, which names any unsynced changes. */
export function useSignOut(): () => Promise<void> {
  const translate = useTranslate();
  const dialog = useDialog();
  const { signOut } = useAuthControls();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedCount;

  return async function confirmSignOut() {
    const isConfirmed = await dialog.confirm({
      title: translate("auth.signOut.title"),
      message:
        unsyncedCount > 0
          ? translate("auth.signOut.unsynced", { count: unsyncedCount })
          : translate("auth.signOut.message"),
      confirmLabel: translate("auth.signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
