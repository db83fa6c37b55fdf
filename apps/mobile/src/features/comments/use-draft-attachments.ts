import { useState } from "react";

import { useGetTables } from "@/data/hooks/rows";
import { useUploadActions } from "@/features/files/use-upload-actions";
import type { LocalFile } from "@/platform/files/types";

/** `content` is null for one of the user's stored files. */
type DraftAttachment = { fileId: string; name: string; content: LocalFile | null };

type DraftAttachments = {
  attachments: DraftAttachment[];
  addPickedFile: (pickedFile: LocalFile) => Promise<void>;
  addStoredFile: (fileId: string) => void;
  removeAttachments: (fileIds: string[]) => void;
};

/** The attachments of an unsent comment. Nothing is uploaded or shared until that is sent. */
export function useDraftAttachments(): DraftAttachments {
  const getTables = useGetTables();
  const { prepareUpload } = useUploadActions();
  const [attachments, setAttachments] = useState<DraftAttachment[]>([]);

  function addAttachment(attachment: DraftAttachment): void {
    setAttachments((current) => [
      ...current.filter(({ fileId }) => fileId !== attachment.fileId),
      attachment,
    ]);
  }

  return {
    attachments,
    addPickedFile: async (pickedFile) => {
      const upload = await prepareUpload(pickedFile);
      if (upload) {
        addAttachment({ ...upload, name: upload.content.name });
      }
    },
    addStoredFile: (fileId) =>
      addAttachment({ fileId, name: getTables().files.get(fileId)?.name ?? "", content: null }),
    removeAttachments: (fileIds) =>
      setAttachments((current) => current.filter(({ fileId }) => !fileIds.includes(fileId))),
  };
}
