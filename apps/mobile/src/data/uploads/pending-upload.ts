import type { Schemas } from "@/domain/tables/rows";

/** The server's error code, or `content_missing` if the file is no longer on this device. */
export type UploadFailure = Schemas["ErrorCode"] | "content_missing";

export type UploadTarget = {
  /** An existing file gets a new version. Any other id creates a file. */
  fileId: string;
  /** The task that the file is attached to once it is uploaded. */
  taskId: string | null;
  /** Set while the file belongs to an unsent comment. A draft is stored but not sent. */
  isDraft?: boolean;
};

/** A file that the server has not stored yet. */
export type PendingUpload = UploadTarget & {
  /** Sent as `uploadId`, so that a repeated request adds no second version. */
  id: string;
  sequence: number;
  name: string;
  mimeType: string;
  sizeBytes: number;
  failure: UploadFailure | null;
};

export function hasFailed(upload: PendingUpload): boolean {
  return upload.failure !== null;
}
