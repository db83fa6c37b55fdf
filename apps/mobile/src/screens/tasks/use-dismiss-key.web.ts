import { useFocusEffect } from "expo-router";

/** Calls `onDismiss` on Escape while the screen is focused. */
export function useDismissKey(onDismiss: () => void): void {
  useFocusEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Escape") onDismiss();
    };
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  });
}
