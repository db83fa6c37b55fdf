type BaseStorage = {
  getItem: (key: string) => Promise<string | null | undefined>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

/** Storage for large values. */
export type CacheStorage = BaseStorage & {
  /**
   * Takes and writes one of `entries` at a time, and stops at the first failure. Another browser
   * tab sees all of them or none.
   */
  multiSet: (entries: Iterable<[string, string]>) => Promise<void>;
};

/** Storage for many small values: the part of AsyncStorage's interface that the app uses. */
export type KeyValueStorage = BaseStorage & {
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
};

/** Storage for files that must outlive the app's process. Paths are relative and use "/". */
export type FileStorage = {
  /** Stores the file at `sourceUri` as `path`. `sourceUri` may be invalid afterwards. */
  storeFile: (path: string, sourceUri: string) => Promise<void>;
  /** Resolves to null if there is no file at `path`. */
  getFileUri: (path: string) => Promise<string | null>;
  listFileNames: (directoryPath: string) => Promise<string[]>;
  removeFile: (path: string) => Promise<void>;
  removeDirectory: (path: string) => Promise<void>;
  /** Removes the copies that transfers have left on the device. */
  removeTemporaryFiles: () => Promise<void>;
};
