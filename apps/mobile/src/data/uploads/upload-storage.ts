import { sortBy } from "es-toolkit";

import { RecordStore, StorageWriteError } from "@/data/storage/record-store";
import { getUploadKeyPrefix } from "@/data/storage/storage-keys";
import type { FileStorage, KeyValueStorage } from "@/platform/storage/types";

import type { PendingUpload } from "./pending-upload";

const UPLOAD_FORMAT_VERSION = 1;

/** Stores each upload as a record and a file. A record never exists without its file. */
export class UploadStorage {
  private readonly records: RecordStore<PendingUpload>;
  private readonly directoryPath: string;

  constructor(
    storage: KeyValueStorage,
    private readonly files: FileStorage,
    userId: string,
  ) {
    this.records = new RecordStore(storage, getUploadKeyPrefix(userId), UPLOAD_FORMAT_VERSION);
    this.directoryPath = `uploads/${userId}`;
  }

  async listUploads(): Promise<PendingUpload[]> {
    return sortBy(await this.records.readRecords(await this.records.listIds()), ["sequence"]);
  }

  /** Stores `upload` and the file at `sourceUri`, or stores neither and throws `StorageWriteError`. */
  async addUpload(upload: PendingUpload, sourceUri: string): Promise<void> {
    try {
      await this.files.storeFile(this.getPath(upload.id), sourceUri);
      await this.records.writeRecords([upload]);
    } catch (cause) {
      await Promise.allSettled([this.removeUpload(upload.id)]);
      throw new StorageWriteError(`Could not store upload ${upload.id}`, { cause });
    }
  }

  /** Does nothing if the upload was removed, for example by another browser tab. */
  async updateUpload(uploadId: string, fields: Partial<PendingUpload>): Promise<void> {
    const [upload] = await this.records.readRecords([uploadId]);
    if (upload) {
      await this.records.writeRecords([{ ...upload, ...fields }]);
    }
  }

  getContentUri(uploadId: string): Promise<string | null> {
    return this.files.getFileUri(this.getPath(uploadId));
  }

  async removeUpload(uploadId: string, moveContent?: () => Promise<void>): Promise<void> {
    await this.records.removeRecords([uploadId]);
    await moveContent?.();
    await this.files.removeFile(this.getPath(uploadId));
  }

  removeAllContent(): Promise<void> {
    return this.files.removeDirectory(this.directoryPath);
  }

  private getPath(uploadId: string): string {
    return `${this.directoryPath}/${uploadId}`;
  }
}
