import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useTableSelector } from "@/data/hooks/rows";
import { linkFile, listTaskFiles } from "@/domain/files/links";
import { useRunAction } from "@/features/actions/use-run-action";

import { AttachmentSourceSheet } from "./AttachmentSourceSheet";
import { useUploadActions } from "./use-upload-actions";

type AttachFileSheetProps = SheetVisibilityProps & { taskId: string };

/** Attaches a new upload or one of the user's stored files to a task that they own. */
export function AttachFileSheet({ taskId, ...sheetProps }: AttachFileSheetProps): ReactElement {
  const runAction = useRunAction();
  const { uploadFile } = useUploadActions();
  const fileIds = useTableSelector((tables) => listTaskFiles(tables, taskId).map(({ id }) => id));
  return (
    <AttachmentSourceSheet
      {...sheetProps}
      attachedFileIds={fileIds}
      onSelectPicked={(pickedFile) => uploadFile(pickedFile, { taskId })}
      onSelectStored={(fileId) => runAction((context) => linkFile(context, { fileId, taskId }))}
    />
  );
}
