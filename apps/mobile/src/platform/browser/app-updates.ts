// Browsers offer service workers only on HTTPS and on the loopback address.
const HAS_SERVICE_WORKER = "serviceWorker" in navigator;

/**
 * Registers the service worker that caches the app's files for an offline start, and checks for new
 * releases until the returned function is called.
 */
export function installOfflineCache(serviceWorkerUrl: string): (() => void) | undefined {
  if (!HAS_SERVICE_WORKER) {
    return undefined;
  }
  // If this fails, the app works online and tries again on its next start.
  void Promise.allSettled([navigator.serviceWorker.register(serviceWorkerUrl)]);
  // A browser checks for a release only on a page load, and a tab can stay open for weeks.
  document.addEventListener("visibilitychange", handleVisibilityChange);
  return () => document.removeEventListener("visibilitychange", handleVisibilityChange);
}

/** Calls `listener` when a newer release is ready for the next start. Returns the unsubscribe. */
export function subscribeToUpdates(listener: () => void): (() => void) | undefined {
  if (!HAS_SERVICE_WORKER) {
    return undefined;
  }
  const { serviceWorker } = navigator;
  let previousController = serviceWorker.controller;

  function handleControllerChange(): void {
    // The first controller serves the release that is already running.
    if (previousController) {
      listener();
    }
    previousController = serviceWorker.controller;
  }

  serviceWorker.addEventListener("controllerchange", handleControllerChange);
  return () => serviceWorker.removeEventListener("controllerchange", handleControllerChange);
}

function handleVisibilityChange(): void {
  if (!document.hidden) {
    void checkForUpdate();
  }
}

async function checkForUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  // The check fails while offline.
  await Promise.allSettled([registration.update()]);
}
