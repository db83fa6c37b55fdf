import { usePathname } from "expo-router";
import { createContext, type ReactElement, type ReactNode, useState } from "react";

import { useRequiredContext } from "@/lib/use-required-context";

import { QuickAddSheet } from "./QuickAddSheet";

const OpenQuickAddContext = createContext<(() => void) | null>(null);

/** Hosts the quick add sheet that opens over any screen, without a screen's defaults. */
export function QuickAddProvider({ children }: { children: ReactNode }): ReactElement {
  const pathname = usePathname();
  // The sheet is bound to the route that opened it, so it does not cover Plan after the limit
  // prompt.
  const [openedPathname, setOpenedPathname] = useState<string | null>(null);
  return (
    <OpenQuickAddContext value={() => setOpenedPathname(pathname)}>
      {children}
      <QuickAddSheet isOpen={openedPathname === pathname} onClose={() => setOpenedPathname(null)} />
    </OpenQuickAddContext>
  );
}

export function useOpenQuickAdd(): () => void {
  return useRequiredContext(OpenQuickAddContext, "QuickAddProvider");
}
