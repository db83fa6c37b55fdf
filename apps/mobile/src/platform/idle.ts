/**
 * Calls `callback` once the JavaScript thread is idle, and returns the function that cancels it.
 * Safari has no idle callbacks, so use it only for optional work.
 */
export function runWhenIdle(callback: () => void): (() => void) | undefined {
  if (!("requestIdleCallback" in globalThis)) {
    return undefined;
  }
  const callbackId = requestIdleCallback(callback);
  return () => cancelIdleCallback(callbackId);
}
