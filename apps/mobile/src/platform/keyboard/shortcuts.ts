// React Native reports hardware keys only inside a text input, so phones have no shortcuts.
import type { ShortcutName } from "./shortcut-keys";

/** Calls `listener` unless the user is typing or a modal is open. Returns the unsubscribe. */
export function subscribeToShortcut(
  _name: ShortcutName,
  _listener: () => void,
): (() => void) | undefined {
  return undefined;
}

/** Returns the key to show beside a command, or `undefined` on a device without a keyboard. */
export function getShortcutLabel(_name: ShortcutName): string | undefined {
  return undefined;
}
