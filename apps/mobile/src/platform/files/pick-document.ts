import { getDocumentAsync } from "expo-document-picker";

import { type LocalFile, UNKNOWN_MIME_TYPE } from "./types";

/** Opens the system's document picker. Resolves to null if the user cancels. */
export async function pickDocument(): Promise<LocalFile | null> {
  // With its default of `base64: true`, a browser reads the whole file into a data URL.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || UNKNOWN_MIME_TYPE,
    sizeBytes: asset.size ?? 0,
  };
}
