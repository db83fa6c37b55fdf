import { useTableSelector } from "@/data/store/hooks";
import { listVersions } from "@/domain/files/file-list";
import type { FileVersion } from "@/domain/rows";

export function useCurrentVersion(fileId: string): FileVersion | undefined {
  return useTableSelector(({ fileVersions }) => listVersions(fileVersions, fileId)[0]);
}
