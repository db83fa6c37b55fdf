// Browsers offer service workers only on HTTPS and on the loopback address.
const HAS_SERVICE_WORKER = "serviceWorker" in navigator;

export async function installOfflineCache(): Promise<void> {
  if (!HAS_SERVICE_WORKER) {
    return;
  }
  // A browser looks for a release only on a page load, and a tab can stay open for weeks.
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) {
      void checkForUpdate();
    }
  });
  // If this fails, the app works online and tries again on its next start.
  await Promise.allSettled([navigator.serviceWorker.register("/service-worker.js")]);
}

export function subscribeToUpdates(listener: () => void): (() => void) | undefined {
  if (!HAS_SERVICE_WORKER) {
    return undefined;
  }
  const { serviceWorker } = navigator;
  let previousController = serviceWorker.controller;

  function handleControllerChange(): void {
    // The first controller holds the release that is already running.
    if (previousController) {
      listener();
    }
    previousController = serviceWorker.controller;
  }

  serviceWorker.addEventListener("controllerchange", handleControllerChange);
  return () => serviceWorker.removeEventListener("controllerchange", handleControllerChange);
}

async function checkForUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  // The check fails while offline.
  await Promise.allSettled([registration.update()]);
}
