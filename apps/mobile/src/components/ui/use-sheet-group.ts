import { useState } from "react";

import type { SheetVisibilityProps } from "./Sheet";

export type SheetGroup<Name> = {
  openSheet: (name: Name) => void;
  getSheetProps: (name: Name) => SheetVisibilityProps;
};

/** The state of several sheets of which at most one is open. */
export function useSheetGroup<Name extends string>(): SheetGroup<Name> {
  const [activeName, setActiveName] = useState<Name | null>(null);

  return {
    openSheet: setActiveName,
    getSheetProps: (name) => ({ isOpen: name === activeName, onClose: () => setActiveName(null) }),
  };
}
