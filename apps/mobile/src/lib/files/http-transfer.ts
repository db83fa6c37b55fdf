import { type Directory, File, UploadType } from "expo-file-system";

import { createId } from "@/lib/ids";

import { createCacheDirectory } from "./transfer-cache";
import type { DownloadRequest, DownloadResult, TransferResponse, UploadRequest } from "./types";

/** iOS copies a file's name into the multipart header without escaping it. */
const UNSAFE_NAME_CHARACTERS = /^\.+$|[/\\"\r\n]/g;
/** A refused download rejects with its status in the message, and has no other detail. */
const STATUS_IN_ERROR_MESSAGE = /response has status:? (\d{3})/;

/** A file system limits a name in bytes, while the server limits it in characters. */
const MAX_NAME_BYTES = 255;
/** Twice this many characters of four bytes each stay within `MAX_NAME_BYTES`. */
const KEPT_END_LENGTH = 30;

/** Removes the middle of an overlong name, so that its extension stays. */
function shortenName(name: string): string {
  if (new TextEncoder().encode(name).length <= MAX_NAME_BYTES) {
    return name;
  }
  const characters = [...name];
  return [...characters.slice(0, KEPT_END_LENGTH), "…", ...characters.slice(-KEPT_END_LENGTH)].join(
    "",
  );
}

function getNamedFile(directory: Directory, name: string): File {
  // The library leaves brackets in a name unescaped, and Android then refuses the URI.
  const encodedName = encodeURIComponent(shortenName(name).replace(UNSAFE_NAME_CHARACTERS, "_"));
  return new File(`${directory.uri}/${encodedName}`);
}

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
      // A background session waits for days when the server is unreachable, instead of failing.
      sessionType: "foreground",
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
    const partialFile = await File.downloadFileAsync(url, new File(directory, createId()), {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({
          transferredBytes: bytesWritten,
          totalBytes: totalBytes > 0 ? totalBytes : null,
        }),
    });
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
