import type { LocalFile } from "./types";

/** Safari's picker has converted a HEIC photo already, and no other browser can decode one. */
export async function convertHeicToJpeg(file: LocalFile): Promise<LocalFile> {
  return file;
}
