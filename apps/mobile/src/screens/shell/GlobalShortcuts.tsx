import { router } from "expo-router";

import { useOpenQuickAdd } from "@/features/quick-add/QuickAddProvider";
import { useShortcut } from "@/platform/browser/use-shortcut";

/** The keyboard shortcuts that work on every signed-in screen. */
export function GlobalShortcuts(): null {
  useShortcut("quickAdd", useOpenQuickAdd());
  useShortcut("search", () => router.navigate("/search"));
  useShortcut("close", () => {
    if (router.canDismiss()) {
      router.back();
    }
  });
  return null;
}
