import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { usePendingUploads } from "@/data/hooks/uploads";
import { listTaskFiles } from "@/domain/files/links";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { useTranslate } from "@/i18n";

import { AttachFileSheet } from "./AttachFileSheet";
import { FileListItem } from "./FileListItem";
import { UnlinkButton } from "./UnlinkButton";
import { UploadList } from "./UploadList";

/** The files attached to `task`. An assignee can only open them. */
export function TaskFilesSection({ task }: { task: Task }): ReactElement | null {
  const translate = useTranslate();
  const isOwner = isTaskOwner(task, useCurrentUser().id);
  const files = useTableSelector((tables) => listTaskFiles(tables, task.id));
  const uploads = usePendingUploads().filter((upload) => upload.taskId === task.id);
  const sheet = useSheetValue<string>();
  if (!isOwner && files.length === 0) {
    return null;
  }

  const attachAction = {
    label: translate("files.attach"),
    onPress: () => sheet.openSheet(task.id),
  };
  return (
    <>
      <SectionHeader title={translate("files.title")} action={isOwner ? attachAction : undefined} />
      {files.map((file) => (
        <FileListItem
          key={file.id}
          file={file}
          trailing={isOwner && <UnlinkButton fileId={file.id} taskId={task.id} />}
        />
      ))}
      <UploadList uploads={uploads} />
      {sheet.value && <AttachFileSheet {...sheet.sheetProps} taskId={sheet.value} />}
    </>
  );
}
