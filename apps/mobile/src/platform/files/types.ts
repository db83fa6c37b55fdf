/** A file on the device. In a browser, `uri` is an object URL. */
export type LocalFile = { uri: string; name: string; mimeType: string; sizeBytes: number };

/** `totalBytes` is null when the server streams a response of unknown length. */
export type TransferProgress = { transferredBytes: number; totalBytes: number | null };

export type TransferControls = {
  onProgress?: (progress: TransferProgress) => void;
  signal?: AbortSignal;
};

type TransferRequest = TransferControls & { url: string; headers: Record<string, string> };

export type UploadRequest = TransferRequest & { file: LocalFile; fields?: Record<string, string> };

export type DownloadRequest = TransferRequest & { fileName: string };

export type TransferResponse = { status: number; body: string };

/** The downloaded file, or the server's error response. */
export type DownloadResult = { uri: string } | TransferResponse;

export type FileTransport = {
  uploadFile: (request: UploadRequest) => Promise<TransferResponse>;
  downloadFile: (request: DownloadRequest) => Promise<DownloadResult>;
};

/** The libraries' default of 1 makes a photo several times larger. */
export const JPEG_QUALITY = 0.85;

export const UNKNOWN_MIME_TYPE = "application/octet-stream";
