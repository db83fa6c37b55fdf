import { launchImageLibraryAsync } from "expo-image-picker";

import type { LocalFile } from "./types";

/** Opens the photo library, which the iOS document picker omits. Resolves to null on cancel. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
    mimeType: asset.mimeType ?? "image/jpeg",
    sizeBytes: asset.fileSize ?? 0,
  };
}
