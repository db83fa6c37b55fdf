import SQLiteStorage from "expo-sqlite/kv-store";

import type { CacheStorage } from "./types";

/** SQLite, because AsyncStorage on Android cannot read a value of more than about 2 MB. */
export const cacheStorage: CacheStorage = {
  getItem: (key) => SQLiteStorage.getItem(key),
  setItem: (key, value) => SQLiteStorage.setItem(key, value),
  removeItem: (key) => SQLiteStorage.removeItem(key),
  getAllKeys: () => SQLiteStorage.getAllKeys(),
  // The library's `multiSet` takes an array, which would keep every value in memory at once.
  multiSet: async (entries) => {
    for (const [key, value] of entries) {
      await SQLiteStorage.setItem(key, value);
    }
  },
};
