/**
 * Calls `listener` when another instance of the app writes or removes a key that starts with
 * `keyPrefix`, and returns the unsubscribe. A phone runs one instance, so it never calls it.
 */
export function subscribeToExternalChanges(
  _keyPrefix: string,
  _listener: () => void,
): (() => void) | undefined {
  return undefined;
}
