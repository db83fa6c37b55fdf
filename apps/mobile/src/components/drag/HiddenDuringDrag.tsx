import type { ReactNode } from "react";

import { useIsDragging } from "./drag-context";

/** Removes a control that would cover the drop target. */
export function HiddenDuringDrag({ children }: { children: ReactNode }): ReactNode {
  return useIsDragging() ? null : children;
}
