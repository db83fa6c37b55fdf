import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";
import { hasFailed, type PendingUpload, type UploadTarget } from "@/data/uploads/pending-upload";
import type { LocalFile, TransferProgress } from "@/platform/files/types";

type UploadControls = {
  /** Throws `StorageWriteError` if the device cannot store `file`. */
  addUpload: (file: LocalFile, target: UploadTarget) => Promise<void>;
  submitDraft: (uploadId: string) => Promise<void>;
  retryUpload: (upload: PendingUpload) => Promise<void>;
  /** Also aborts the upload's transfer. */
  removeUpload: (uploadId: string) => Promise<void>;
};

export function usePendingUploads(): PendingUpload[] {
  return useStore(useAccount().uploadQueue.state, (state) => state.uploads);
}

export function useDraftUploads(): PendingUpload[] {
  return useStore(useAccount().uploadQueue.state, (state) => state.drafts);
}

export function useUploadCounts(): { waitingUploadCount: number; failedUploadCount: number } {
  const uploads = usePendingUploads();
  const failedUploadCount = uploads.filter(hasFailed).length;
  return { waitingUploadCount: uploads.length - failedUploadCount, failedUploadCount };
}

/** Returns null unless the upload is being sent. */
export function useUploadProgress(uploadId: string): TransferProgress | null {
  return useStore(useAccount().uploader.state, ({ transfer }) =>
    transfer?.uploadId === uploadId ? transfer.progress : null,
  );
}

export function useUploadControls(): UploadControls {
  const { uploadQueue, engine } = useAccount();
  return {
    addUpload: async (file, target) => {
      await uploadQueue.addUpload(file, target);
      void engine.requestSync();
    },
    submitDraft: async (uploadId) => {
      await uploadQueue.submitDraft(uploadId);
      void engine.requestSync();
    },
    retryUpload: async (upload) => {
      await uploadQueue.clearFailure(upload);
      void engine.requestSync();
    },
    removeUpload: (uploadId) => uploadQueue.removeUpload(uploadId),
  };
}
