import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { useDialog } from "@/components/dialogs/use-dialog";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useToast } from "@/components/toasts/use-toast";
import { useUploadControls, useUploadProgress } from "@/data/hooks/uploads";
import type { PendingUpload, UploadFailure } from "@/data/uploads/pending-upload";
import { useFormatters, useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { OpenUploadButton } from "./OpenUploadButton";
import { TransferProgressCard } from "./TransferProgressCard";
import { useDescribeUploadFailure } from "./use-describe-upload-failure";

/** An upload in any of its states: waiting, being sent, or failed. */
export function UploadCard({ upload }: { upload: PendingUpload }): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const confirmDiscard = useConfirmDiscardUpload(upload);
  const progress = useUploadProgress(upload.id);
  const { name, sizeBytes, failure } = upload;

  if (failure) {
    return <FailedUploadCard upload={upload} failure={failure} />;
  }
  if (progress) {
    return (
      <TransferProgressCard
        title={translate("uploads.sending", { name })}
        progress={progress}
        onCancel={confirmDiscard}
      />
    );
  }
  return (
    <Card style={styles.waitingCard}>
      <Icon name="time-outline" />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="label" color="textSecondary">
          {translate("uploads.waiting", { size: formatBytes(sizeBytes) })}
        </Text>
      </View>
      <View style={styles.iconButtons}>
        <OpenUploadButton upload={upload} />
        <IconButton
          icon="close"
          size={sizes.iconMedium}
          color="textSecondary"
          label={translate("uploads.cancel", { name })}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}

type FailedUploadCardProps = { upload: PendingUpload; failure: UploadFailure };

function FailedUploadCard({ upload, failure }: FailedUploadCardProps): ReactElement {
  const translate = useTranslate();
  const describeFailure = useDescribeUploadFailure();
  const confirmDiscard = useConfirmDiscardUpload(upload);
  const { showToast } = useToast();
  const { retryUpload } = useUploadControls();

  function handleRetry(): void {
    retryUpload(upload).catch(() => showToast({ message: translate("errors.storage") }));
  }

  return (
    <Card style={styles.failedCard}>
      <Icon name="alert-circle" color="error" />
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {upload.name}
        </Text>
        <Text role="alert" variant="label" color="error">
          {translate("uploads.failed", { reason: describeFailure(failure) })}
        </Text>
        <View style={styles.actions}>
          <Button
            size="small"
            variant="tinted"
            label={translate("common.retry")}
            onPress={handleRetry}
          />
          <Button
            size="small"
            variant="plain"
            label={translate("common.discard")}
            onPress={confirmDiscard}
          />
        </View>
      </View>
      <View style={styles.iconButtons}>
        <OpenUploadButton upload={upload} />
      </View>
    </Card>
  );
}

function useConfirmDiscardUpload(upload: PendingUpload): () => Promise<void> {
  const translate = useTranslate();
  const dialog = useDialog();
  const { removeUpload } = useUploadControls();

  return async () => {
    const isConfirmed = await dialog.confirm({
      title: translate("uploads.discardTitle"),
      message: translate("uploads.discardMessage", { name: upload.name }),
      confirmLabel: translate("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeUpload(upload.id);
    }
  };
}

const styles = StyleSheet.create({
  waitingCard: { flexDirection: "row", alignItems: "center" },
  failedCard: { flexDirection: "row" },
  texts: { flex: 1 },
  iconButtons: { flexDirection: "row", margin: -spacing.md, marginLeft: 0 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
});
