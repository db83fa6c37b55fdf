import SQLiteStorage from "expo-sqlite/kv-store";

import type { CacheStorage } from "./types";

/** SQLite, because AsyncStorage on Android cannot read a value of more than about 2 MB. */
export const cacheStorage: CacheStorage = SQLiteStorage;
