import { del, get, set } from "idb-keyval";

import type { CacheStorage } from "./types";

/** IndexedDB, because `localStorage` holds only about 5 MB. */
export const cacheStorage: CacheStorage = { getItem: get, setItem: set, removeItem: del };
