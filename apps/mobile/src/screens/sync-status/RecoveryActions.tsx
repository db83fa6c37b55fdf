import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { useRecoveryOffer } from "@/data/hooks/recovery";
import { useSyncControls } from "@/data/hooks/sync";
import { useUploadControls } from "@/data/hooks/uploads";
import { useRetryChanges } from "@/features/errors/use-retry-changes";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

/** Sends back or discards everything that a restored server lacks. */
export function RecoveryActions(): ReactElement | null {
  const translate = useTranslate();
  const dialog = useDialog();
  const retryChanges = useRetryChanges();
  const { discardChanges } = useSyncControls();
  const { retryUpload, removeUpload } = useUploadControls();
  const { changes, uploads, count } = useRecoveryOffer();
  const changeIds = changes.map(({ id }) => id);

  async function sendBack(): Promise<void> {
    await Promise.all([retryChanges(changeIds), ...uploads.map(retryUpload)]);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("restore.discardTitle", { count }),
      message: translate("restore.discardMessage"),
      confirmLabel: translate("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all([discardChanges(changeIds), ...uploads.map(({ id }) => removeUpload(id))]);
    }
  }

  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.actions}>
      <Button icon="cloud-upload-outline" label={translate("restore.sendAll")} onPress={sendBack} />
      <Button
        variant="plain"
        size="small"
        label={translate("restore.discardAll")}
        onPress={confirmDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingHorizontal: spacing.screen },
});
