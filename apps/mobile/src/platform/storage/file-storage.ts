import { Directory, File, Paths } from "expo-file-system";

import { getTransferCache } from "@/platform/files/transfer-cache";

import type { FileStorage } from "./types";

function removeEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * The document directory, because the system may purge the cache. Paths are resolved on each use,
 * because an iOS update moves the app's container.
 */
export const fileStorage: FileStorage = {
  storeFile: async (path, sourceUri) => {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file);
  },
  getFileUri: async (path) => {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  listFileNames: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  removeFile: async (path) => removeEntry(new File(Paths.document, path)),
  removeDirectory: async (path) => removeEntry(new Directory(Paths.document, path)),
  removeTemporaryFiles: async () => removeEntry(getTransferCache()),
};
