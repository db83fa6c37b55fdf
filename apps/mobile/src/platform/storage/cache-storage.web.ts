import { createStore, del, get, keys, promisifyRequest, set } from "idb-keyval";

import type { CacheStorage } from "./types";

const store = createStore("keyval-store", "keyval");

/** IndexedDB, because `localStorage` stores only about 5 MB. */
export const cacheStorage: CacheStorage = {
  getItem: (key) => get(key, store),
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
  // Unlike the library's `setMany`, this copies each value in a task of its own.
  multiSet: (entries) =>
    store("readwrite", async (objectStore) => {
      for (const [key, value] of entries) {
        await promisifyRequest(objectStore.put(value, key));
      }
      await promisifyRequest(objectStore.transaction);
    }),
};
