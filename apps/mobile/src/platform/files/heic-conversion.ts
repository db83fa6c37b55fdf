import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { JPEG_QUALITY, type LocalFile } from "./types";

/** Only Safari shows HEIC, in which iPhones and some Android phones store photos. */
export async function convertHeicToJpeg(file: LocalFile): Promise<LocalFile> {
  if (!/^image\/hei[cf]/.test(file.mimeType)) {
    return file;
  }
  const context = ImageManipulator.manipulate(file.uri);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each retains the decoded bitmap until it is garbage collected.
  context.release();
  image.release();
  const name = `${file.name.replace(/\.hei[cf]$/i, "")}.jpg`;
  return { uri, name, mimeType: "image/jpeg", sizeBytes: new File(uri).size };
}
