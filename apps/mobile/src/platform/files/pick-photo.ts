import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { PermissionDeniedError } from "@/platform/permission-error";

import { convertHeicToJpeg } from "./heic-conversion";
import { JPEG_QUALITY, type LocalFile } from "./types";

async function readPhoto({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  return convertHeicToJpeg({
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
    mimeType: asset.mimeType ?? "image/jpeg",
    sizeBytes: asset.fileSize ?? 0,
  });
}

/** Opens the photo library, which the iOS document picker omits. Resolves to null on cancel. */
export async function pickPhoto(): Promise<LocalFile | null> {
  return readPhoto(await launchImageLibraryAsync({ mediaTypes: "images" }));
}

/** Opens the camera, and names the photo `baseName`. Resolves to null on cancel. */
export async function takePhoto(baseName: string): Promise<LocalFile | null> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new PermissionDeniedError("camera");
  }
  const photo = await readPhoto(await launchCameraAsync({ quality: JPEG_QUALITY }));
  return photo && { ...photo, name: photo.name.replace(/^[^.]*/, baseName) };
}
