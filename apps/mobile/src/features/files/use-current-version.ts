import { useTableSelector } from "@/data/hooks/rows";
import { listVersions } from "@/domain/files/file-list";
import type { FileVersion } from "@/domain/tables/rows";

export function useCurrentVersion(fileId: string): FileVersion | undefined {
  return useTableSelector(({ fileVersions }) => listVersions(fileVersions, fileId)[0]);
}
