import { debounce } from "es-toolkit";

// One action can write hundreds of keys, and each raises an event.
const DEBOUNCE_MS = 30;

/**
 * Calls `listener` when another browser tab writes or removes a `localStorage` key that starts with
 * `keyPrefix`. Returns the unsubscribe function.
 */
export function subscribeToStorageEvents(keyPrefix: string, listener: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const notifyListener = debounce(listener, DEBOUNCE_MS, { signal });

  function handleStorage({ key }: StorageEvent): void {
    const isStorageCleared = key === null;
    if (isStorageCleared || key.startsWith(keyPrefix)) {
      notifyListener();
    }
  }

  window.addEventListener("storage", handleStorage, { signal });
  return () => controller.abort();
}
