import { type ReactElement, useState } from "react";

import type { MenuItem } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { listRecentFiles } from "@/domain/files/file-list";
import { useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";

import { FilePickerSheet } from "./FilePickerSheet";
import { FileSourceSheet } from "./FileSourceSheet";

type AttachmentSourceSheetProps = SheetVisibilityProps & {
  attachedFileIds: readonly string[];
  maxCount?: number;
  onSelectPicked: (pickedFile: LocalFile) => Promise<void>;
  onSelectStored: (fileId: string) => void;
};

/** Offers the system's pickers, and the user's stored files that are not attached yet. */
export function AttachmentSourceSheet({
  attachedFileIds,
  onSelectPicked,
  onSelectStored,
  ...sheetProps
}: AttachmentSourceSheetProps): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const [isPickingStoredFile, setIsPickingStoredFile] = useState(false);
  const attachableFiles = useTableSelector(({ files, fileVersions }) =>
    listRecentFiles(files, fileVersions).filter(
      (file) => file.ownerId === userId && !attachedFileIds.includes(file.id),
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
        onSelect={onSelectPicked}
      />
      <FilePickerSheet
        isOpen={isPickingStoredFile}
        onClose={() => setIsPickingStoredFile(false)}
        files={attachableFiles}
        onSelect={onSelectStored}
      />
    </>
  );
}
