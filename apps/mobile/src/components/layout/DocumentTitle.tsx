import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { setDocumentTitle } from "@/platform/document-metadata";

/** Names the browser's tab while the enclosing screen is focused. */
export function DocumentTitle({ title }: { title: string }): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      setDocumentTitle(title);
    }
  }, [isFocused, title]);
  return null;
}
