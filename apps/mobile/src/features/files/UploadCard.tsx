import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { useDialog } from "@/components/dialogs/use-dialog";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Card } from "@/components/primitives/Card";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useToast } from "@/components/toasts/use-toast";
import { useUploadControls, useUploadProgress } from "@/data/hooks/uploads";
import type { PendingUpload, UploadFailure } from "@/data/uploads/pending-upload";
import { useFormatters, useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { OpenUploadButton } from "./OpenUploadButton";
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
  const size = formatBytes(sizeBytes);
  const sentBytes = progress?.transferredBytes ?? 0;
  return (
    <Card style={styles.card}>
      <UploadHeader upload={upload} icon={progress ? "cloud-upload-outline" : "time-outline"}>
        <IconButton
          icon="close"
          size={sizes.iconMedium}
          color="textSecondary"
          label={translate("uploads.cancel", { name })}
          onPress={confirmDiscard}
        />
      </UploadHeader>
      <Text variant="label" color="textSecondary" isTabular>
        {progress
          ? translate("uploads.sending", { sentSize: formatBytes(sentBytes), size })
          : translate("uploads.waiting", { size })}
      </Text>
      {progress && <ProgressBar label={name} progress={sentBytes / sizeBytes} />}
    </Card>
  );
}

type UploadHeaderProps = {
  upload: PendingUpload;
  icon: IconName;
  /** Icon buttons that follow Open. */
  children?: ReactNode;
};

function UploadHeader({ upload, icon, children }: UploadHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Icon
        name={icon}
        size={sizes.iconMedium}
        color={upload.failure ? "error" : "textSecondary"}
      />
      <Text weight="semibold" numberOfLines={2} style={styles.name}>
        {upload.name}
      </Text>
      <View style={styles.iconButtons}>
        <OpenUploadButton upload={upload} />
        {children}
      </View>
    </View>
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
    <Card style={styles.card}>
      <UploadHeader upload={upload} icon="alert-circle" />
      <Text role="alert" variant="label" color="error">
        {translate("uploads.failed", { reason: describeFailure(failure) })}
      </Text>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="tinted"
          label={translate("common.retry")}
          style={styles.button}
          onPress={handleRetry}
        />
        <Button
          size="small"
          variant="plain"
          label={translate("common.discard")}
          style={styles.button}
          onPress={confirmDiscard}
        />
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
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  iconButtons: { flexDirection: "row", margin: -spacing.md, marginLeft: -spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
