import { getDocumentAsync } from "expo-document-picker";

import { type LocalFile, UNKNOWN_MIME_TYPE } from "./types";

/** Opens the system's document picker. Resolves to no files if the user cancels. */
export async function pickDocuments({ multiple = false } = {}): Promise<LocalFile[]> {
  // With its default of `base64: true`, a browser reads the whole file into a data URL.
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || UNKNOWN_MIME_TYPE,
    sizeBytes: asset.size ?? 0,
  }));
}
