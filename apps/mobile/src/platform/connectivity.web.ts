export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener("online", () => listener(true), { signal: controller.signal });
  window.addEventListener("offline", () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}
