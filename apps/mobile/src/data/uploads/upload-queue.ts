import { Mutex } from "async-mutex";
import { isEqual, partition } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { LocalFile } from "@/platform/files/types";

import type { PendingUpload, UploadFailure, UploadTarget } from "./pending-upload";
import type { UploadStorage } from "./upload-storage";

type QueueState = { uploads: PendingUpload[]; drafts: PendingUpload[] };

/** The pending uploads, oldest first. `state` contains only those that are in storage. */
export class UploadQueue {
  readonly state = createStore<QueueState>(() => ({ uploads: [], drafts: [] }));
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: UploadStorage,
    private readonly createId: () => string,
  ) {}

  static async open(storage: UploadStorage, createId: () => string): Promise<UploadQueue> {
    const queue = new UploadQueue(storage, createId);
    await queue.reloadUploads();
    return queue;
  }

  get uploads(): PendingUpload[] {
    return this.state.getState().uploads;
  }

  /** Throws `StorageWriteError` if the device cannot store `file`. */
  addUpload(
    { uri, ...metadata }: LocalFile,
    target: UploadTarget,
    initialState: Pick<PendingUpload, "id" | "failure"> = { id: this.createId(), failure: null },
  ): Promise<void> {
    return this.writeStorage(() => {
      const upload = { ...metadata, ...target, ...initialState, sequence: this.getNextSequence() };
      return this.storage.addUpload(upload, uri);
    });
  }

  /** Moves a draft to the end of `uploads`. */
  submitDraft(uploadId: string): Promise<void> {
    return this.writeStorage(() =>
      this.storage.updateUpload(uploadId, { isDraft: false, sequence: this.getNextSequence() }),
    );
  }

  markFailed(uploadId: string, failure: UploadFailure): Promise<void> {
    return this.writeStorage(() => this.storage.updateUpload(uploadId, { failure }));
  }

  /** A version of a file that has since been deleted becomes a new file. */
  clearFailure(upload: PendingUpload): Promise<void> {
    const fileId = upload.failure === "not_found" ? this.createId() : upload.fileId;
    return this.writeStorage(() => this.storage.updateUpload(upload.id, { fileId, failure: null }));
  }

  /** `moveContent` may move the upload's file before it is removed. */
  removeUpload(uploadId: string, moveContent?: () => Promise<void>): Promise<void> {
    return this.writeStorage(() => this.storage.removeUpload(uploadId, moveContent));
  }

  /** Resolves to null if the bytes of `upload` are no longer on this device. */
  async getContent({ id, name, mimeType, sizeBytes }: PendingUpload): Promise<LocalFile | null> {
    const uri = await this.storage.getContentUri(id);
    return uri === null ? null : { uri, name, mimeType, sizeBytes };
  }

  /** Reads the uploads from storage, which another browser tab may have changed. */
  reloadUploads(): Promise<void> {
    return this.mutex.runExclusive(() => this.publishUploads());
  }

  private getNextSequence(): number {
    const { uploads, drafts } = this.state.getState();
    return Math.max(uploads.at(-1)?.sequence ?? 0, drafts.at(-1)?.sequence ?? 0) + 1;
  }

  private writeStorage(write: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => write().finally(() => this.publishUploads()));
  }

  private async publishUploads(): Promise<void> {
    const storedUploads = await this.storage.listUploads();
    const [drafts, uploads] = partition(storedUploads, ({ isDraft }) => isDraft === true);
    if (!isEqual({ uploads, drafts }, this.state.getState())) {
      this.state.setState({ uploads, drafts });
    }
  }
}
