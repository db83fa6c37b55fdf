import { groupBy, mapValues, orderBy, sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import {
  type FileVersion,
  findActiveRow,
  listActiveRows,
  type RowMap,
  type StoredFile,
} from "@/domain/tables/rows";
import { createNameMatcher } from "@/lib/text";

const NO_VERSIONS: FileVersion[] = [];

const groupVersionsByFile = weakMapMemoize((versions: RowMap<FileVersion>) =>
  mapValues(
    groupBy(versions.values(), (version) => version.fileId),
    (fileVersions) => orderBy(fileVersions, ["version"], ["desc"]),
  ),
);

/** Returns the history of `fileId`, starting with its current version. */
export function listVersions(versions: RowMap<FileVersion>, fileId: string): FileVersion[] {
  return groupVersionsByFile(versions)[fileId] ?? NO_VERSIONS;
}

/** Returns the user's own files and those shared with them, latest upload first. */
export const listRecentFiles = weakMapMemoize(
  (files: RowMap<StoredFile>, versions: RowMap<FileVersion>): StoredFile[] => {
    const entries = listActiveRows(files).map((file) => ({
      file,
      uploadedAt: listVersions(versions, file.id)[0]?.uploadedAt ?? "",
    }));
    return orderBy(entries, ["uploadedAt"], ["desc"]).map(({ file }) => file);
  },
);

/** Returns the `files` whose name contains every word of `query`. */
export function filterFiles(files: readonly StoredFile[], query: string): StoredFile[] {
  const matchesName = createNameMatcher(query);
  return files.filter((file) => matchesName(file.name));
}

/** Every version counts toward the quota of the file's owner. */
export const getStorageUsedBytes = weakMapMemoize(
  (files: RowMap<StoredFile>, versions: RowMap<FileVersion>, userId: string): number =>
    sumBy(versions.values(), ({ fileId, sizeBytes }) =>
      findActiveRow(files, fileId)?.ownerId === userId ? sizeBytes : 0,
    ),
);
