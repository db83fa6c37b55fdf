import { uniq } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { addComment } from "@/domain/comments/comments";
import { linkFile } from "@/domain/files/links";
import { MAX_ATTACHMENT_COUNT, MAX_COMMENT_LENGTH } from "@/domain/tables/field-limits";
import { useRunAction } from "@/features/actions/use-run-action";
import { AttachmentSourceSheet } from "@/features/files/AttachmentSourceSheet";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing, typography } from "@/theme";

import { revealComment } from "./comment-reveal";
import { useDraftAttachments } from "./use-draft-attachments";
import { useRowDraft } from "./use-row-draft";

const MAX_INPUT_HEIGHT = 6 * typography.row.lineHeight;

/** An unsent comment is persisted on the device and restored when the task is reopened. */
export function CommentInput({ taskId }: { taskId: string }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const runAction = useRunAction();
  const [text = "", setText] = useRowDraft<string>("commentDrafts", taskId);
  const isSendingRef = useRef(false);
  const { attachments, addPickedFile, addStoredFile, removeAttachment, submitAttachments } =
    useDraftAttachments(taskId);
  const sourceSheet = useSheetValue<true>();

  const fileIds = uniq(attachments.map(({ fileId }) => fileId));
  const { length } = text.trim();
  const isTooLong = length > MAX_COMMENT_LENGTH;

  async function sendComment(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    const changes = await runAction((context) => [
      ...addComment(context, taskId, text, fileIds),
      ...attachments.flatMap(({ fileId, uploadId }) =>
        uploadId ? [] : linkFile(context, { fileId, taskId }),
      ),
    ]);
    if (changes) {
      setText(undefined);
      revealComment(changes[0]?.rowId);
      await submitAttachments();
    }
    isSendingRef.current = false;
  }

  return (
    <View style={styles.bar}>
      {isTooLong && (
        <ErrorMessage
          message={translate("taskDetail.comments.tooLong", {
            max: formatNumber(MAX_COMMENT_LENGTH),
            length: formatNumber(length),
          })}
        />
      )}
      {attachments.length > 0 && (
        <View style={styles.attachments}>
          {attachments.map((attachment) => (
            <Chip
              key={attachment.uploadId ?? attachment.fileId}
              icon="attach"
              label={attachment.name}
              onRemove={() => removeAttachment(attachment)}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon="attach"
          color="textSecondary"
          label={translate("comments.attach")}
          disabled={attachments.length >= MAX_ATTACHMENT_COUNT}
          onPress={() => sourceSheet.openSheet(true)}
          style={styles.attachButton}
        />
        <View style={styles.field}>
          <GrowingTextInput
            label={translate("taskDetail.comments.placeholder")}
            placeholder={translate("taskDetail.comments.placeholder")}
            value={text}
            onChangeText={(nextText) => setText(nextText || undefined)}
            maxHeight={MAX_INPUT_HEIGHT}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={translate("taskDetail.comments.send")}
          disabled={(length === 0 && attachments.length === 0) || isTooLong}
          onPress={sendComment}
        />
      </View>
      {sourceSheet.value && (
        <AttachmentSourceSheet
          {...sourceSheet.sheetProps}
          attachedFileIds={fileIds}
          maxCount={MAX_ATTACHMENT_COUNT - attachments.length}
          onSelectPicked={addPickedFile}
          onSelectStored={addStoredFile}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  attachments: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  attachButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  field: {
    flex: 1,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  input: {
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.row.lineHeight) / 2 - sizes.hairline,
  },
}));
