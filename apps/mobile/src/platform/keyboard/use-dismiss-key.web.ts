import { useFocusEffect } from "expo-router";

/** Calls `onDismiss` on Escape while the screen is focused. */
export function useDismissKey(onDismiss: () => void): void {
  useFocusEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key !== "Escape" || event.defaultPrevented) {
        return;
      }
      // Marks the key as handled, so that one press dismisses one thing.
      event.preventDefault();
      onDismiss();
    };
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  });
}
