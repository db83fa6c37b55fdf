import { sumBy } from "es-toolkit";
import { router } from "expo-router";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useCurrentUser, useGetTables } from "@/data/hooks/rows";
import { useUploadControls } from "@/data/hooks/uploads";
import { hasFailed, type PendingUpload, type UploadTarget } from "@/data/uploads/pending-upload";
import { getStorageUsedBytes } from "@/domain/files/file-list";
import { findExceededLimit } from "@/domain/files/limits";
import { listLinkedTaskIds } from "@/domain/files/links";
import { createUniqueFileName, isSameFileName } from "@/domain/files/names";
import { findActiveRow, listActiveRows, type StoredFile } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";
import { createId } from "@/platform/ids";

import { useDescribeUploadFailure } from "./use-describe-upload-failure";

type UploadOptions = Omit<UploadTarget, "fileId">;

type UploadActions = {
  /** On a name conflict, prompts whether to add a version or to keep both files. */
  uploadFile: (pickedFile: LocalFile, options?: UploadOptions) => Promise<void>;
  /** Requires confirmation if the names differ. */
  uploadVersion: (pickedFile: LocalFile, file: StoredFile) => Promise<void>;
};

/** An action that queues no upload displays the reason. */
export function useUploadActions(): UploadActions {
  const translate = useTranslate();
  const describeFailure = useDescribeUploadFailure();
  const dialog = useDialog();
  const { showToast } = useToast();
  const user = useCurrentUser();
  const getTables = useGetTables();
  const { uploadQueue } = useAccount();
  const { addUpload } = useUploadControls();

  function listWaitingUploads(): PendingUpload[] {
    return uploadQueue.uploads.filter((upload) => !hasFailed(upload));
  }

  function checkLimits({ sizeBytes }: LocalFile): boolean {
    const { files, fileVersions } = getTables();
    const usedBytes =
      getStorageUsedBytes(files, fileVersions, user.id) +
      sumBy(listWaitingUploads(), (upload) => upload.sizeBytes);
    const limit = findExceededLimit(user, { sizeBytes, usedBytes });
    if (limit === null) {
      return true;
    }

    const canUpgrade = limit === "storage_quota_exceeded" && user.tier === "free";
    const planAction = {
      label: translate("more.rows.plan"),
      onPress: () => router.navigate("/plan"),
    };
    showToast({ message: describeFailure(limit), actions: canUpgrade ? [planAction] : [] });
    return false;
  }

  function queueUpload(pickedFile: LocalFile, target: UploadTarget): Promise<void> {
    return addUpload(pickedFile, target).catch(() =>
      showToast({ message: translate("errors.storage") }),
    );
  }

  /** Includes the files that exist only as a queued upload. */
  function listOwnFiles(): Pick<StoredFile, "id" | "name">[] {
    const { files } = getTables();
    const firstUploads = listWaitingUploads().filter(({ fileId }) => !files.has(fileId));
    return [
      ...listActiveRows(files).filter((file) => file.ownerId === user.id),
      ...firstUploads.map(({ fileId, name }) => ({ id: fileId, name })),
    ];
  }

  /** A namesake on another task may be another client's file, which a new version would replace. */
  function describeNameConflict(fileId: string, taskId: string | null): string {
    const tables = getTables();
    const otherTaskId = listLinkedTaskIds(tables, fileId).find((id) => id !== taskId);
    const otherTask = findActiveRow(tables.tasks, otherTaskId);
    return otherTask
      ? translate("uploads.nameTaken.attachedMessage", { task: otherTask.title })
      : translate("uploads.nameTaken.message");
  }

  async function uploadFile(
    pickedFile: LocalFile,
    options: UploadOptions = { taskId: null },
  ): Promise<void> {
    if (!checkLimits(pickedFile)) {
      return;
    }
    const ownFiles = listOwnFiles();
    const existingFile = ownFiles.find(({ name }) => isSameFileName(name, pickedFile.name));
    if (!existingFile) {
      return queueUpload(pickedFile, { ...options, fileId: createId() });
    }

    const choice = await dialog.choose({
      title: translate("uploads.nameTaken.title", { name: existingFile.name }),
      message: describeNameConflict(existingFile.id, options.taskId),
      options: [
        { value: "copy", label: translate("uploads.nameTaken.keepBoth") },
        { value: "version", label: translate("files.newVersion") },
      ],
    });
    if (choice === "version") {
      await queueUpload(pickedFile, { ...options, fileId: existingFile.id });
    } else if (choice === "copy") {
      const existingNames = ownFiles.map((file) => file.name);
      const name = createUniqueFileName(pickedFile.name, existingNames);
      await queueUpload({ ...pickedFile, name }, { ...options, fileId: createId() });
    }
  }

  async function uploadVersion(pickedFile: LocalFile, file: StoredFile): Promise<void> {
    if (!checkLimits(pickedFile)) {
      return;
    }
    const isConfirmed =
      isSameFileName(pickedFile.name, file.name) ||
      (await dialog.confirm({
        title: translate("uploads.nameDiffers.title"),
        message: translate("uploads.nameDiffers.message", {
          pickedName: pickedFile.name,
          name: file.name,
        }),
        confirmLabel: translate("uploads.nameDiffers.confirm"),
      }));
    if (isConfirmed) {
      await queueUpload(pickedFile, { fileId: file.id, taskId: null });
    }
  }

  return { uploadFile, uploadVersion };
}
