import type { SheetVisibilityProps } from "./Sheet";
import { useSheetValue } from "./use-sheet-value";

export type SheetGroup<Name> = {
  /** Until a sheet has opened, none of them needs to be mounted. */
  hasOpened: boolean;
  openSheet: (name: Name) => void;
  getSheetProps: (name: Name) => SheetVisibilityProps;
};

/** The state of several sheets of which at most one is open. */
export function useSheetGroup<Name extends string>(): SheetGroup<Name> {
  const { value: lastName, openSheet, sheetProps } = useSheetValue<Name>();
  return {
    hasOpened: lastName !== null,
    openSheet,
    getSheetProps: (name) => ({ ...sheetProps, isOpen: sheetProps.isOpen && name === lastName }),
  };
}
