import type { ReactElement } from "react";

import { useDialog } from "@/components/dialogs/use-dialog";
import { MenuButton } from "@/components/overlays/MenuButton";
import { useTable } from "@/data/hooks/rows";
import { usePendingUploads, useUploadControls } from "@/data/hooks/uploads";
import { deleteFile, renameFile } from "@/domain/files/actions";
import { listVersions } from "@/domain/files/file-list";
import { MAX_FILE_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { StoredFile } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { usePrompt } from "@/features/forms/use-prompt";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";

export function FileMenu({ file }: { file: StoredFile }): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const promptForText = usePrompt();
  const runAction = useRunAction();
  const { removeUpload } = useUploadControls();
  const uploads = usePendingUploads().filter((upload) => upload.fileId === file.id);
  const versionCount = listVersions(useTable("fileVersions"), file.id).length;

  async function promptForName(): Promise<void> {
    const text = await promptForText(`fileName/${file.id}`, {
      title: translate("files.renameTitle"),
      label: translate("files.name"),
      initialValue: file.name,
      maxLength: MAX_FILE_NAME_LENGTH,
      confirmLabel: translate("common.save"),
    });
    if (text !== null) {
      await runAction(() => renameFile(file, text));
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("files.deleteTitle", { name: file.name }),
      message: translate("files.deleteMessage", { count: versionCount + uploads.length }),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteFile(file.id)))) {
      navigateBack();
      await Promise.all(uploads.map((upload) => removeUpload(upload.id)));
    }
  }

  return (
    <MenuButton
      title={file.name}
      items={[
        { label: translate("common.rename"), icon: "create-outline", onPress: promptForName },
        {
          label: translate("files.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
