import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { PermissionDeniedError } from "@/platform/permission-error";

import { convertHeicToJpeg } from "./heic-conversion";
import { JPEG_QUALITY, type LocalFile } from "./types";

/** Converts one photo at a time, because each conversion allocates a decoded bitmap. */
async function readPhotos({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const asset of assets ?? []) {
    const photo = await convertHeicToJpeg({
      uri: asset.uri,
      name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
      mimeType: asset.mimeType ?? "image/jpeg",
      sizeBytes: asset.fileSize ?? 0,
    });
    photos.push(photo);
  }
  return photos;
}

/** Opens the photo library, which the iOS document picker omits. Resolves to no files on cancel. */
export async function pickPhotos({ maxCount = 1 } = {}): Promise<LocalFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return readPhotos(result);
}

/** Opens the camera, and names the photo `baseName`. Resolves to null on cancel. */
export async function takePhoto(baseName: string): Promise<LocalFile | null> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new PermissionDeniedError("camera");
  }
  const [photo] = await readPhotos(await launchCameraAsync({ quality: JPEG_QUALITY }));
  return photo ? { ...photo, name: photo.name.replace(/^[^.]*/, baseName) } : null;
}
