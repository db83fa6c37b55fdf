import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { getNamedFile } from "./files/named-file";
import { createCacheDirectory } from "./files/transfer-cache";

/** Opens the share sheet for the local file at `uri`. */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** Shares a copy, because the receiving app shows the name on disk and a stored file has an id. */
export async function shareCopy(uri: string, fileName: string, mimeType: string): Promise<void> {
  const copy = getNamedFile(createCacheDirectory(), fileName);
  await new File(uri).copy(copy);
  await shareFile(copy.uri, fileName, mimeType);
}

/** Writes `text` to the cache, where the receiving app can read it later, and shares that file. */
export async function shareText(text: string, fileName: string, mimeType: string): Promise<void> {
  const file = getNamedFile(createCacheDirectory(), fileName);
  file.create();
  file.write(text);
  await shareFile(file.uri, fileName, mimeType);
}
