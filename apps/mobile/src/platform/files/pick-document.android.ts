import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { getNamedFile } from "./named-file";
import { createCacheDirectory } from "./transfer-cache";
import { type LocalFile, UNKNOWN_MIME_TYPE } from "./types";

/** Opens the system's document picker. Resolves to null if the user cancels. */
export async function pickDocument(): Promise<LocalFile | null> {
  // In Expo Go, the picker's own copy lies outside the directories that expo-file-system may read.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const copy = getNamedFile(createCacheDirectory(), asset.name);
  await new File(asset.uri).copy(copy);
  const mimeType = asset.mimeType || UNKNOWN_MIME_TYPE;
  return { uri: copy.uri, name: asset.name, mimeType, sizeBytes: asset.size ?? copy.size };
}
