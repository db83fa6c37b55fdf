import { useIsFocused } from "expo-router";
import { useEffectEvent, useLayoutEffect } from "react";

/** Calls `onDismiss` on Escape while the screen is focused. */
export function useDismissKey(onDismiss: () => void): void {
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isFocused || event.key !== "Escape" || event.defaultPrevented) {
      return;
    }
    // Marks the key as handled, so that one press dismisses one thing.
    event.preventDefault();
    onDismiss();
  });

  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
