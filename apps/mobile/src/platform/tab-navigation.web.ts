import { type Href, router } from "expo-router";

/** A browser's Back button returns through the visited tabs. */
export const TAB_BACK_BEHAVIOR = "fullHistory";

/** Takes two steps, because `dismissTo` would overwrite the previous tab's history entry. */
export function dismissToTab(href: Href): void {
  router.dismissAll();
  setTimeout(() => {
    if (router.canDismiss()) {
      // A form with unsaved input has stayed open. Discard repeats only the last blocked action,
      // so that action must name the tab.
      router.dismissTo(href);
    } else {
      router.navigate(href);
    }
  });
}
