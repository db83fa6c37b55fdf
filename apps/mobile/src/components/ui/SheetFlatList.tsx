import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsInBottomSheet } from "./use-is-in-bottom-sheet";

/** The virtualized list of a Sheet with `layout="list"`. */
export function SheetFlatList<Item>(props: FlatListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return useIsInBottomSheet() ? (
    <BottomSheetFlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    />
  ) : (
    <FlatList keyboardShouldPersistTaps="handled" {...props} />
  );
}
