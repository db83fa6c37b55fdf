// A phone's store installs and updates the app, so these have nothing to do.

/** Stores the app's own files on the device, so that it starts without a connection. */
export async function installOfflineCache(): Promise<void> {}

/** Calls `listener` when a newer release is ready for the next start. Returns the unsubscribe. */
export function subscribeToUpdates(_listener: () => void): (() => void) | undefined {
  return undefined;
}
