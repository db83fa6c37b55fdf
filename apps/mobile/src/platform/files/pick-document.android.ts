import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { getNamedFile } from "./named-file";
import { createCacheDirectory } from "./transfer-cache";
import { type LocalFile, UNKNOWN_MIME_TYPE } from "./types";

async function copyToCache(asset: DocumentPickerAsset): Promise<LocalFile> {
  const copy = getNamedFile(createCacheDirectory(), asset.name);
  await new File(asset.uri).copy(copy);
  const mimeType = asset.mimeType || UNKNOWN_MIME_TYPE;
  return { uri: copy.uri, name: asset.name, mimeType, sizeBytes: asset.size ?? copy.size };
}

/** Opens the system's document picker. Resolves to no files if the user cancels. */
export async function pickDocuments({ multiple = false } = {}): Promise<LocalFile[]> {
  // In Expo Go, the picker's own copy lies outside the directories that expo-file-system may read.
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
  return Promise.all((assets ?? []).map(copyToCache));
}
