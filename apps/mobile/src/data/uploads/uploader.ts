import { debounce } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { ApiError } from "@/api/errors";
import type { DownloadStore } from "@/data/downloads/download-store";
import type { LocalStore } from "@/data/store/local-store";
import { RetryTimer } from "@/data/sync/retry-timer";
import type { SyncEngine } from "@/data/sync/sync-engine";
import { logUnexpectedError } from "@/data/sync/sync-failure";
import type { FileClient } from "@/data/transfers/file-client";
import type { RowChange } from "@/domain/changes/changes";
import type { FileVersion } from "@/domain/tables/rows";
import { MS_PER_MINUTE } from "@/lib/time";
import type { LocalFile, TransferProgress } from "@/platform/files/types";

import { hasFailed, type PendingUpload } from "./pending-upload";
import type { UploadQueue } from "./upload-queue";

/** A transfer without progress for this long is aborted and retried. */
export const STALL_TIMEOUT_MS = MS_PER_MINUTE;

const TRANSIENT_ERROR_CODES: ApiError["code"][] = [
  "unauthorized",
  "rate_limited",
  "internal_error",
  "service_unavailable",
];

type ActiveTransfer = { uploadId: string; progress: TransferProgress };

type UploaderOptions = {
  queue: UploadQueue;
  store: LocalStore;
  engine: SyncEngine;
  fileClient: FileClient;
  downloads: DownloadStore;
};

/**
 * Returns whether `change` creates the task or the comment of `upload`. A file that is sent while
 * the server rejects either gets no link, and a later retry of `change` would not add one.
 */
function isPrerequisite({ kind, rowId, fields }: RowChange, upload: PendingUpload): boolean {
  const hasFile = Array.isArray(fields.fileIds) && fields.fileIds.includes(upload.fileId);
  return kind === "create" && (rowId === upload.taskId || hasFile);
}

/**
 * Sends the queued uploads, one at a time, after each successful sync: by then the server has the
 * tasks that they attach to and the deletions that free space for them.
 */
export class Uploader {
  readonly state = createStore<{ transfer: ActiveTransfer | null }>(() => ({ transfer: null }));
  private readonly retryTimer = new RetryTimer(() => void this.options.engine.requestSync());
  private abortController: AbortController | null = null;
  private isRunning = false;
  private isStopped = false;

  constructor(private readonly options: UploaderOptions) {
    options.engine.state.subscribe(({ isSyncing, failure }, previousState) => {
      if (previousState.isSyncing && !isSyncing && failure === null) {
        void this.sendUploads();
      }
    });
    options.queue.state.subscribe(() => {
      const { transfer } = this.state.getState();
      if (transfer && !this.isQueued(transfer.uploadId)) {
        this.abortController?.abort();
      }
    });
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancelRetry();
    this.abortController?.abort();
  }

  private async sendUploads(): Promise<void> {
    if (this.isRunning || this.isStopped) {
      return;
    }
    this.isRunning = true;
    const isComplete = await this.sendReadyUploads().catch((error: unknown) => {
      logUnexpectedError(error);
      return false;
    });
    this.isRunning = false;
    if (isComplete || this.isStopped) {
      this.retryTimer.cancelRetry();
    } else {
      this.retryTimer.scheduleRetry();
    }
  }

  /** Returns whether the server answered every upload. One without an answer blocks no other. */
  private async sendReadyUploads(): Promise<boolean> {
    const unansweredFileIds = new Set<string>();
    let upload = this.findReadyUpload(unansweredFileIds);
    while (upload) {
      try {
        await this.sendUpload(upload);
      } catch (error) {
        if (error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code)) {
          await this.options.queue.markFailed(upload.id, error.code);
        } else if (this.isQueued(upload.id)) {
          logUnexpectedError(error);
          unansweredFileIds.add(upload.fileId);
        }
      } finally {
        this.state.setState({ transfer: null });
      }
      upload = this.findReadyUpload(unansweredFileIds);
    }
    return unansweredFileIds.size === 0;
  }

  /** Whole files are skipped, so that the versions of a file arrive in order. */
  private findReadyUpload(skippedFileIds: Set<string>): PendingUpload | undefined {
    const { queue, store, engine } = this.options;
    if (this.isStopped || engine.state.getState().failure !== null) {
      return undefined;
    }
    const waitingUploads = queue.uploads.filter((upload) => !hasFailed(upload));
    const blockedFileIds = waitingUploads
      .filter((upload) => store.queue.some((change) => isPrerequisite(change, upload)))
      .map(({ fileId }) => fileId);
    return waitingUploads.find(
      ({ fileId }) => !skippedFileIds.has(fileId) && !blockedFileIds.includes(fileId),
    );
  }

  private async sendUpload(upload: PendingUpload): Promise<void> {
    const { queue, engine, downloads } = this.options;
    const abortController = new AbortController();
    this.abortController = abortController;
    this.publishProgress(upload, 0);

    const file = await queue.getContent(upload);
    if (!file) {
      await queue.markFailed(upload.id, "content_missing");
      return;
    }
    const version = await this.postFile(upload, file, abortController);
    // The pull comes first, so that the file is on screen when the upload is removed.
    await engine.requestSync();
    await queue.removeUpload(upload.id, () => downloads.storeVersion(version.id, file.uri));
  }

  private async postFile(
    upload: PendingUpload,
    file: LocalFile,
    abortController: AbortController,
  ): Promise<FileVersion> {
    const { fileClient, store } = this.options;
    const { id, fileId, taskId, name } = upload;
    // If the task was discarded before it reached the server, the file is kept without a link.
    const hasTask = taskId !== null && store.state.getState().tables.tasks.has(taskId);
    const restartStallTimer = debounce(() => abortController.abort(), STALL_TIMEOUT_MS);
    restartStallTimer();
    try {
      return await fileClient.upload<FileVersion>(`/files/${fileId}/versions`, file, {
        fields: { uploadId: id, name, ...(hasTask && { taskId }) },
        signal: abortController.signal,
        onProgress: ({ transferredBytes }) => {
          restartStallTimer();
          this.publishProgress(upload, transferredBytes);
        },
      });
    } finally {
      restartStallTimer.cancel();
    }
  }

  private publishProgress({ id, sizeBytes }: PendingUpload, sentBytes: number): void {
    // `sentBytes` includes the multipart headers.
    const progress = { transferredBytes: Math.min(sentBytes, sizeBytes), totalBytes: sizeBytes };
    this.state.setState({ transfer: { uploadId: id, progress } });
  }

  private isQueued(uploadId: string): boolean {
    return this.options.queue.uploads.some(({ id }) => id === uploadId);
  }
}
