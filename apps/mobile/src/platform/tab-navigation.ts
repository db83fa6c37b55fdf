import { router } from "expo-router";

export type TabHref = "/" | "/tasks" | "/calendar" | "/diary" | "/more";

/** Android's back button leads from any tab to the first one, and from there out of the app. */
export const TAB_BACK_BEHAVIOR = "firstRoute";

/** Returns a function that closes the screens above the tabs and shows the tab at `href`. */
export function useDismissToTab(): (href: TabHref) => void {
  return router.dismissTo;
}
