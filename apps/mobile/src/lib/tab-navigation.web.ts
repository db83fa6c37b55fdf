import { type Href, router } from "expo-router";

/** A browser's Back button retraces every tab that was visited. */
export const TAB_BACK_BEHAVIOR = "fullHistory";

/** Takes two steps, because `dismissTo` would overwrite the previous tab's history entry. */
export function dismissToTab(href: Href): void {
  router.dismissAll();
  setTimeout(() => {
    // A form with unsaved input stays open and asks first.
    if (!router.canDismiss()) {
      router.navigate(href);
    }
  });
}
