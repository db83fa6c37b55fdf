import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useTableSelector } from "@/data/hooks/rows";
import { usePendingUploads } from "@/data/hooks/uploads";
import { listTaskFiles, wasLinked } from "@/domain/files/links";
import type { TaskComment } from "@/domain/tables/rows";
import { FileGallery } from "@/features/files/FileGallery";
import { UploadCard } from "@/features/files/UploadCard";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

/** The files of `comment`: stored, in this device's upload queue, still to arrive, or removed. */
export function CommentAttachments({ comment }: { comment: TaskComment }): ReactElement {
  const { taskId, fileIds } = comment;
  const translate = useTranslate();
  const taskFiles = useTableSelector((tables) => listTaskFiles(tables, taskId));
  const files = fileIds.flatMap((fileId) => taskFiles.find(({ id }) => id === fileId) ?? []);
  const uploads = usePendingUploads().filter(({ fileId }) => fileIds.includes(fileId));
  const shownIds = [...files.map(({ id }) => id), ...uploads.map(({ fileId }) => fileId)];
  const missingIds = fileIds.filter((fileId) => !shownIds.includes(fileId));
  const removedCount = useTableSelector(
    (tables) => missingIds.filter((fileId) => wasLinked(tables, { fileId, taskId })).length,
  );
  const awaitedCount = missingIds.length - removedCount;

  return (
    <View style={styles.attachments}>
      {files.length > 0 && <FileGallery showVersions files={files} style={styles.gallery} />}
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} />
      ))}
      {awaitedCount > 0 && (
        <Text variant="label" color="textSecondary">
          {translate("comments.filesAwaited", { count: awaitedCount })}
        </Text>
      )}
      {removedCount > 0 && (
        <Text variant="label" color="textSecondary">
          {translate("comments.filesRemoved", { count: removedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { gap: spacing.sm, paddingTop: spacing.sm },
  gallery: { paddingHorizontal: 0 },
});
