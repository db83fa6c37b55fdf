import { Directory, Paths } from "expo-file-system";

import { createId } from "@/platform/ids";

/** Holds every download, export and upload copy, so that sign-out can remove them together. */
export function getTransferCache(): Directory {
  return new Directory(Paths.cache, "transfers");
}

export function createCacheDirectory(): Directory {
  const directory = new Directory(getTransferCache(), createId());
  directory.create({ intermediates: true });
  return directory;
}
