import { useBottomSheetInternal } from "@gorhom/bottom-sheet";

/** The bottom sheet's own inputs and scroll views throw anywhere else, as in a FloatingPanel. */
export function useIsInBottomSheet(): boolean {
  return useBottomSheetInternal(true) !== null;
}
