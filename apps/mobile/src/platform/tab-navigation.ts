import { type Href, router } from "expo-router";

/** Android's back button leads from any tab to the first one, and from there out of the app. */
export const TAB_BACK_BEHAVIOR = "firstRoute";

/** Closes the screens above the tabs and shows the tab at `href`. */
export function dismissToTab(href: Href): void {
  router.dismissTo(href);
}
