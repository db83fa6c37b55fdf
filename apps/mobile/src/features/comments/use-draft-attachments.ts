import { without } from "es-toolkit";

import { useToast } from "@/components/toasts/use-toast";
import { useTable } from "@/data/hooks/rows";
import { useDraftUploads, useUploadControls } from "@/data/hooks/uploads";
import { findActiveRow } from "@/domain/tables/rows";
import { useUploadActions } from "@/features/files/use-upload-actions";
import { useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";

import { useRowDraft } from "./use-row-draft";

/** `uploadId` is null for one of the user's stored files. */
type DraftAttachment = { fileId: string; name: string; uploadId: string | null };

type DraftAttachments = {
  attachments: DraftAttachment[];
  addPickedFile: (pickedFile: LocalFile) => Promise<void>;
  addStoredFile: (fileId: string) => void;
  removeAttachment: (attachment: DraftAttachment) => Promise<void>;
  /** Starts the uploads and empties `attachments`. */
  submitAttachments: () => Promise<void>;
};

/** The persisted attachments of the unsent comment on `taskId`, which nobody else can see yet. */
export function useDraftAttachments(taskId: string): DraftAttachments {
  const translate = useTranslate();
  const { showToast } = useToast();
  const files = useTable("files");
  const { uploadFile } = useUploadActions();
  const { submitDraft, removeUpload } = useUploadControls();
  const uploads = useDraftUploads().filter((upload) => upload.taskId === taskId);
  const [storedFileIds = [], setStoredFileIds] = useRowDraft<string[]>("commentFileDrafts", taskId);
  const storedFiles = storedFileIds.flatMap((fileId) => findActiveRow(files, fileId) ?? []);
  const showStorageError = (): void => showToast({ message: translate("errors.storage") });

  return {
    attachments: [
      ...storedFiles.map(({ id, name }) => ({ fileId: id, name, uploadId: null })),
      ...uploads.map(({ id, fileId, name }) => ({ fileId, name, uploadId: id })),
    ],
    addPickedFile: (pickedFile) => uploadFile(pickedFile, { taskId, isDraft: true }),
    addStoredFile: (fileId) => setStoredFileIds([...storedFileIds, fileId]),
    removeAttachment: async ({ fileId, uploadId }) => {
      if (uploadId === null) {
        setStoredFileIds(without(storedFileIds, fileId));
      } else {
        await removeUpload(uploadId).catch(showStorageError);
      }
    },
    submitAttachments: async () => {
      setStoredFileIds(undefined);
      await Promise.all(uploads.map(({ id }) => submitDraft(id))).catch(showStorageError);
    },
  };
}
