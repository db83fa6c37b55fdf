import { router } from "expo-router";

/** Goes back, or to the home route if there is no history, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
