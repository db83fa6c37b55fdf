import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { TextField } from "@/components/inputs/TextField";
import { MenuButton } from "@/components/overlays/MenuButton";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { useAccount } from "@/data/account/account-context";
import { useGetTables } from "@/data/hooks/rows";
import { editComment } from "@/domain/comments/comments";
import { deleteComment, listExclusiveFileIds } from "@/domain/files/comment-attachments";
import { MAX_COMMENT_LENGTH } from "@/domain/tables/field-limits";
import type { TaskComment } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

import { useRowDraft } from "./use-row-draft";

/** Lets the author of `comment` edit or delete it. */
export function CommentMenu({ comment }: { comment: TaskComment }): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const getTables = useGetTables();
  const { uploadQueue } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const [editedText, setEditedText] = useRowDraft<string>("commentEdits", comment.id);
  const text = editedText ?? comment.body;

  async function saveText(): Promise<void> {
    if (await runAction(() => editComment(comment, text))) {
      setIsEditing(false);
      setEditedText(undefined);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("comments.deleteTitle"),
      message: comment.fileIds.length > 0 ? translate("comments.deleteFiles") : undefined,
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed || !(await runAction((context) => deleteComment(context, comment)))) {
      return;
    }
    const fileIds = listExclusiveFileIds(getTables(), comment);
    for (const { id, fileId, taskId } of uploadQueue.uploads) {
      if (taskId === comment.taskId && fileIds.includes(fileId)) {
        await uploadQueue.removeUpload(id);
      }
    }
  }

  return (
    <>
      <MenuButton
        label={translate("comments.actions")}
        title={translate("comments.actions")}
        color="textSecondary"
        items={[
          {
            label: translate("comments.edit"),
            icon: "create-outline",
            onPress: () => setIsEditing(true),
          },
          {
            label: translate("comments.delete"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={translate("comments.edit")}
      >
        <SheetForm>
          <TextField
            autoFocus
            multiline
            isLabelHidden
            label={translate("comments.text")}
            maxLength={MAX_COMMENT_LENGTH}
            value={text}
            onChangeText={setEditedText}
          />
          <Button
            label={translate("common.save")}
            disabled={text.trim() === "" && comment.fileIds.length === 0}
            onPress={saveText}
          />
        </SheetForm>
      </Sheet>
    </>
  );
}
