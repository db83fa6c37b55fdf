import { useIsFocused } from "expo-router";
import { use, useEffect } from "react";

import { BrowserContext } from "@/platform/browser/browser-context";

/** Sets the browser tab's `title` while the enclosing screen is focused. */
export function DocumentTitle({ title }: { title: string }): null {
  const browser = use(BrowserContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      browser?.setDocumentTitle(title);
    }
  }, [browser, isFocused, title]);
  return null;
}
