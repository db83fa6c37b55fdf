import { difference } from "es-toolkit";
import { type ReactElement, useState } from "react";

import type { MenuItem } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { listRecentFiles } from "@/domain/files/file-list";
import { linkFile, listTaskFiles } from "@/domain/files/links";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

import { FilePickerSheet } from "./FilePickerSheet";
import { FileSourceSheet } from "./FileSourceSheet";
import { useUploadActions } from "./use-upload-actions";

type AttachFileSheetProps = SheetVisibilityProps & { taskId: string };

/** Attaches a new upload or one of the user's stored files to a task that they own. */
export function AttachFileSheet({ taskId, ...sheetProps }: AttachFileSheetProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const { uploadFile } = useUploadActions();
  const userId = useCurrentUser().id;
  const [isPickingStoredFile, setIsPickingStoredFile] = useState(false);
  const attachableFiles = useTableSelector((tables) =>
    difference(
      listRecentFiles(tables.files, tables.fileVersions).filter((file) => file.ownerId === userId),
      listTaskFiles(tables, taskId),
    ),
  );

  const storedFileItem: MenuItem = {
    label: translate("uploads.sources.stored"),
    icon: "documents-outline",
    onPress: () => setIsPickingStoredFile(true),
  };
  return (
    <>
      <FileSourceSheet
        {...sheetProps}
        title={translate("files.attachFile")}
        extraItems={attachableFiles.length > 0 ? [storedFileItem] : []}
        onSelect={(pickedFile) => uploadFile(pickedFile, taskId)}
      />
      <FilePickerSheet
        isOpen={isPickingStoredFile}
        onClose={() => setIsPickingStoredFile(false)}
        files={attachableFiles}
        onSelect={(fileId) => runAction((context) => linkFile(context, { fileId, taskId }))}
      />
    </>
  );
}
