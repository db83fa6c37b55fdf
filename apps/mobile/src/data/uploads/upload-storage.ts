import { isPlainObject, omit, sortBy } from "es-toolkit";

import { StorageWriteError } from "@/data/queue/queue-storage";
import { getUserKeyPrefix, listKeys } from "@/data/storage/storage-keys";
import { parseJson } from "@/lib/json";
import type { FileStorage, KeyValueStorage } from "@/platform/storage/types";

import type { PendingUpload } from "./pending-upload";

const UPLOAD_FORMAT_VERSION = 1;

type StoredUpload = PendingUpload & { formatVersion: number };

/** Stores each upload as a record and a file. A record never exists without its file. */
export class UploadStorage {
  private readonly keyPrefix: string;
  private readonly directoryPath: string;

  constructor(
    private readonly records: KeyValueStorage,
    private readonly files: FileStorage,
    userId: string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(userId)}upload:`;
    this.directoryPath = `uploads/${userId}`;
  }

  /** Skips unreadable records and leaves them in storage: a later release may have written them. */
  async listUploads(): Promise<PendingUpload[]> {
    const keys = await listKeys(this.records, this.keyPrefix);
    const entries = keys.length > 0 ? await this.records.multiGet(keys) : [];
    const uploads = entries
      .map(([, text]) => parseJson(text))
      .filter(isStoredUpload)
      .map((upload) => omit(upload, ["formatVersion"]));
    return sortBy(uploads, ["sequence"]);
  }

  /** Stores `upload` with the file at `sourceUri` or, throwing `StorageWriteError`, neither. */
  async addUpload(upload: PendingUpload, sourceUri: string): Promise<void> {
    try {
      await this.files.storeFile(this.getPath(upload.id), sourceUri);
      await this.writeRecord(upload);
    } catch (cause) {
      await Promise.allSettled([this.removeUpload(upload.id)]);
      throw new StorageWriteError(`Could not store upload ${upload.id}`, { cause });
    }
  }

  /** Does nothing if the upload was removed, as by another browser tab. */
  async updateUpload(uploadId: string, fields: Partial<PendingUpload>): Promise<void> {
    const upload = parseJson(await this.records.getItem(this.keyPrefix + uploadId));
    if (isStoredUpload(upload)) {
      await this.writeRecord({ ...upload, ...fields });
    }
  }

  getContentUri(uploadId: string): Promise<string | null> {
    return this.files.getFileUri(this.getPath(uploadId));
  }

  async removeUpload(uploadId: string, moveContent?: () => Promise<void>): Promise<void> {
    await this.records.removeItem(this.keyPrefix + uploadId);
    await moveContent?.();
    await this.files.removeFile(this.getPath(uploadId));
  }

  removeAllContent(): Promise<void> {
    return this.files.removeDirectory(this.directoryPath);
  }

  private writeRecord(upload: PendingUpload): Promise<void> {
    const record: StoredUpload = { ...upload, formatVersion: UPLOAD_FORMAT_VERSION };
    return this.records.setItem(this.keyPrefix + upload.id, JSON.stringify(record));
  }

  private getPath(uploadId: string): string {
    return `${this.directoryPath}/${uploadId}`;
  }
}

function isStoredUpload(value: unknown): value is StoredUpload {
  return isPlainObject(value) && value.formatVersion === UPLOAD_FORMAT_VERSION;
}
