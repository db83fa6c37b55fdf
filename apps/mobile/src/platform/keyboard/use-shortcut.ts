import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { ShortcutName } from "./shortcut-keys";
import { subscribeToShortcut } from "./shortcuts";

/** Calls `onPress` on the shortcut's key while the enclosing screen is focused. */
export function useShortcut(name: ShortcutName, onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isFocused ? subscribeToShortcut(name, () => handlePress()) : undefined),
    [isFocused, name],
  );
}
