import { router } from "expo-router";

/** Leaves the current screen. One that was opened by a link has no history, and leads home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
