import { useIsFocused } from "expo-router";
import { use, useEffectEvent, useLayoutEffect } from "react";

import { BrowserContext } from "./browser-context";
import type { ShortcutListener, ShortcutName } from "./shortcut-keys";

/**
 * Calls `onPress` on the key of `name` while the enclosing screen is focused. Shortcuts need a
 * browser, because React Native reports hardware keys only inside a text input.
 */
export function useShortcut(name: ShortcutName, onPress: ShortcutListener): void {
  const browser = use(BrowserContext);
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  // A passive effect would lose the keys that are pressed between the first paint and that effect.
  useLayoutEffect(
    () =>
      isFocused
        ? browser?.subscribeToShortcut(name, (combination) => handlePress(combination))
        : undefined,
    [browser, isFocused, name],
  );
}
