import { useSyncExternalStore } from "react";
import { Dimensions } from "react-native";

import { sizes } from "@/theme";

// Excludes a large phone in landscape. Unlike the window, the screen does not shrink for a keyboard.
const MIN_SCREEN_HEIGHT = 500;

/** Returns whether the window has room for the sidebar and for Task detail beside a list. */
export function isWideWindow(): boolean {
  return (
    Dimensions.get("window").width >= sizes.wideLayoutMinWidth &&
    Dimensions.get("screen").height >= MIN_SCREEN_HEIGHT
  );
}

/** Unlike `useWindowDimensions`, this re-renders only when the result changes. */
export function useIsWideWindow(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWideWindow);
}

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Returns whether the window is narrow for its text size, which the user may have enlarged. */
export function useIsNarrowWindow(): boolean {
  return useSyncExternalStore(subscribeToDimensions, () => {
    const { width, fontScale } = Dimensions.get("window");
    return width / Math.max(fontScale, 1) < sizes.regularLayoutMinWidth;
  });
}
