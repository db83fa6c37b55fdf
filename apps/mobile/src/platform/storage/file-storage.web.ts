import { del, get, keys, set } from "idb-keyval";

import type { FileStorage } from "./types";

/** An object URL keeps its bytes alive until it is revoked. */
const objectUrlsByPath = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const objectUrl = objectUrlsByPath.get(path);
  if (objectUrl) {
    URL.revokeObjectURL(objectUrl);
  }
  objectUrlsByPath.delete(path);
}

async function removeFile(path: string): Promise<void> {
  revokeObjectUrl(path);
  await del(path);
}

async function listFileNames(directoryPath: string): Promise<string[]> {
  const prefix = `${directoryPath}/`;
  const paths = (await keys<string>()).filter((path) => path.startsWith(prefix));
  return paths.map((path) => path.slice(prefix.length));
}

/** IndexedDB, because the object URL of a picked file is revoked when the page unloads. */
export const fileStorage: FileStorage = {
  storeFile: async (path, sourceUri) => {
    const response = await fetch(sourceUri);
    await set(path, await response.blob());
    URL.revokeObjectURL(sourceUri);
  },
  getFileUri: async (path) => {
    const blob = await get<Blob>(path);
    if (!blob) {
      return null;
    }
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  listFileNames,
  removeFile,
  removeDirectory: async (directoryPath) => {
    const names = await listFileNames(directoryPath);
    await Promise.all(names.map((name) => removeFile(`${directoryPath}/${name}`)));
  },
  removeTemporaryFiles: async () => [...objectUrlsByPath.keys()].forEach(revokeObjectUrl),
};
