import type { FileVersion } from "@/domain/rows";

/** Returns the API route that serves the bytes of a version. */
export function getVersionPath({ fileId, version }: FileVersion): string {
  return `/files/${fileId}/versions/${version}`;
}
