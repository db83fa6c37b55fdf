import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createCacheDirectory } from "./files/transfer-cache";

/** Opens the share sheet for the local file at `uri`. */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** Writes `text` to the cache, where the receiving app can read it later, and shares that file. */
export async function shareText(text: string, fileName: string, mimeType: string): Promise<void> {
  const file = new File(createCacheDirectory(), fileName);
  file.create();
  file.write(text);
  await shareFile(file.uri, fileName, mimeType);
}
