import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ComponentProps, ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The virtualized list of a Sheet with `layout="list"`. */
export function SheetFlatList<Item>(
  props: ComponentProps<typeof BottomSheetFlatList<Item>>,
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    />
  );
}
