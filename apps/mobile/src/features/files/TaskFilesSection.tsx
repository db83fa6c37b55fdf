import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { usePendingUploads } from "@/data/hooks/uploads";
import { listAttachmentIds } from "@/domain/comments/comments";
import { listTaskFiles } from "@/domain/files/links";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { useTranslate } from "@/i18n";

import { AttachFileSheet } from "./AttachFileSheet";
import { FileGallery } from "./FileGallery";
import { UploadList } from "./UploadList";
import { useUnlinkFile } from "./use-unlink-file";

/** The files of `task` that no comment shows. An assignee can only open them. */
export function TaskFilesSection({ task }: { task: Task }): ReactElement | null {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const isOwner = isTaskOwner(task, userId);
  const attachmentIds = useTableSelector(({ comments }) => listAttachmentIds(comments, task.id));
  const files = useTableSelector((tables) =>
    listTaskFiles(tables, task.id).filter(({ id }) => !attachmentIds.includes(id)),
  );
  const uploads = usePendingUploads().filter(
    ({ taskId, fileId }) => taskId === task.id && !attachmentIds.includes(fileId),
  );
  const sheet = useSheetValue<string>();
  const unlinkFile = useUnlinkFile();
  if (files.length === 0 && uploads.length === 0) {
    return null;
  }

  function getMenuItems(fileId: string): MenuItem[] {
    if (files.find(({ id }) => id === fileId)?.ownerId !== userId) {
      return [];
    }
    const label = translate("files.removeFromTask");
    return [{ label, icon: "close", onPress: () => unlinkFile({ fileId, taskId: task.id }) }];
  }

  const attachAction = {
    label: translate("files.attach"),
    onPress: () => sheet.openSheet(task.id),
  };
  return (
    <>
      <SectionHeader title={translate("files.title")} action={isOwner ? attachAction : undefined} />
      <FileGallery files={files} getMenuItems={getMenuItems} />
      <UploadList uploads={uploads} />
      {sheet.value && <AttachFileSheet {...sheet.sheetProps} taskId={sheet.value} />}
    </>
  );
}
