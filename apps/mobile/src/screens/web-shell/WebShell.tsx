import type { ReactNode } from "react";

/** Keeps the imports of WebShell.web.tsx out of the Android and iOS bundles. */
export function WebShell({ children }: { children: ReactNode }): ReactNode {
  return children;
}
