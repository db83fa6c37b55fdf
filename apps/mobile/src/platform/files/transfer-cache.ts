import { Directory, Paths } from "expo-file-system";

import { createId } from "@/platform/ids";

/** The directory of all download, export and upload copies, which sign-out removes. */
export function getTransferCache(): Directory {
  return new Directory(Paths.cache, "transfers");
}

export function createCacheDirectory(): Directory {
  const directory = new Directory(getTransferCache(), createId());
  directory.create({ intermediates: true });
  return directory;
}
