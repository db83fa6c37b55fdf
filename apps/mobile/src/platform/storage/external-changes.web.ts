import { debounce } from "es-toolkit";

// One action can write hundreds of keys, and each raises an event.
const DEBOUNCE_MS = 30;

export function subscribeToExternalChanges(keyPrefix: string, listener: () => void): () => void {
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
