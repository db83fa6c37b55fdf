import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { getNamedFile } from "./named-file";
import { createCacheDirectory } from "./transfer-cache";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Opens the share sheet for the local file at `uri`. */
export async function shareFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
}

/** The receiving app shows the name on disk, which for a stored file is an id. */
async function createNamedCopy(uri: string, fileName: string): Promise<File> {
  const copy = getNamedFile(createCacheDirectory(), fileName);
  await new File(uri).copy(copy);
  return copy;
}

export async function shareCopy(uri: string, fileName: string, mimeType: string): Promise<void> {
  const copy = await createNamedCopy(uri, fileName);
  await shareFile(copy.uri, fileName, mimeType);
}

/** Android's share sheet omits viewers, so it serves only a file that no installed app can show. */
export async function openCopy(uri: string, fileName: string, mimeType: string): Promise<void> {
  if (Platform.OS !== "android") {
    return shareCopy(uri, fileName, mimeType);
  }
  const copy = await createNamedCopy(uri, fileName);
  const intent = { data: copy.contentUri, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync("android.intent.action.VIEW", intent).catch(() =>
    shareFile(copy.uri, fileName, mimeType),
  );
}

/** Writes `text` to the cache, where the receiving app can read it later, and shares that file. */
export async function shareText(
  text: string,
  fileName: string,
  mimeType: string,
  encoding: "utf8" | "base64" = "utf8",
): Promise<void> {
  const file = getNamedFile(createCacheDirectory(), fileName);
  file.create();
  file.write(text, { encoding });
  await shareFile(file.uri, fileName, mimeType);
}
