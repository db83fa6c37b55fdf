/** Storage for a few large values. */
export type CacheStorage = {
  getItem: (key: string) => Promise<string | null | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Storage for many small values: the part of AsyncStorage's interface that the app uses. */
export type KeyValueStorage = CacheStorage & {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

/** Storage for files that must outlive the app's process. Paths are relative and use "/". */
export type FileStorage = {
  /** Takes over the file at `sourceUri`, which may not exist afterwards. */
  storeFile: (path: string, sourceUri: string) => Promise<void>;
  /** Resolves to null if there is no file at `path`. */
  getFileUri: (path: string) => Promise<string | null>;
  removeFile: (path: string) => Promise<void>;
  removeDirectory: (path: string) => Promise<void>;
  /** Removes the copies that transfers have left on the device. */
  removeTemporaryFiles: () => Promise<void>;
};
