import { useState } from "react";

import type { SheetVisibilityProps } from "./Sheet";

type SheetValue<Value> = {
  /** The last value that the sheet opened with. It stays set so that the sheet can animate out. */
  value: Value | null;
  openSheet: (value: Value) => void;
  sheetProps: SheetVisibilityProps;
};

/** The state of a sheet that opens with a `Value`, such as the row that it edits. */
export function useSheetValue<Value>(): SheetValue<Value> {
  const [value, setValue] = useState<Value | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextValue: Value): void {
    setValue(nextValue);
    setIsOpen(true);
  }

  return { value, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
