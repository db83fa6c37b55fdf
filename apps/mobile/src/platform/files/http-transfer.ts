import { File, UploadType } from "expo-file-system";

import { createId } from "@/platform/ids";

import { getNamedFile } from "./named-file";
import { createCacheDirectory } from "./transfer-cache";
import type { DownloadRequest, DownloadResult, TransferResponse, UploadRequest } from "./types";

/** On an HTTP error, a download rejects with the status in its message and no other detail. */
const STATUS_IN_ERROR_MESSAGE = /\bHTTP (\d{3})\b/;
/** A background session on iOS waits for days when the server is unreachable, instead of failing. */
const SESSION_TYPE = "foreground";

/** Posts `file` as the multipart field "file". Resolves for every HTTP status. */
export async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { url, headers, file, fields, onProgress, signal } = request;
  const directory = createCacheDirectory();
  try {
    // The part takes the name of the file on disk, and the picker's copy has a random name.
    const namedCopy = getNamedFile(directory, file.name);
    await new File(file.uri).copy(namedCopy);
    return await namedCopy.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      sessionType: SESSION_TYPE,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.({ transferredBytes: bytesSent, totalBytes }),
    });
  } finally {
    directory.delete();
  }
}

/** Downloads into the cache. A file named `fileName` exists only once it is complete. */
export async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const { url, headers, fileName, onProgress, signal } = request;
  const directory = createCacheDirectory();
  try {
    const partialFile = new File(directory, createId());
    // On Android, a task waits 60 s for data, and `File.downloadFileAsync` only 10 s.
    const task = File.createDownloadTask(url, partialFile, {
      headers,
      signal,
      sessionType: SESSION_TYPE,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({
          transferredBytes: bytesWritten,
          totalBytes: totalBytes > 0 ? totalBytes : null,
        }),
    });
    await task.downloadAsync();
    const completeFile = getNamedFile(directory, fileName);
    await partialFile.move(completeFile);
    return { uri: completeFile.uri };
  } catch (error) {
    directory.delete();
    const status = STATUS_IN_ERROR_MESSAGE.exec(String(error))?.[1];
    if (!status) {
      throw error;
    }
    return { status: Number(status), body: "" };
  }
}
