import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LONG_LIST_PROPS } from "./long-list";
import { useIsInBottomSheet } from "./use-is-in-bottom-sheet";

/** The virtualized list of a Sheet with `layout="list"`. */
export function SheetFlatList<Item>(props: FlatListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return useIsInBottomSheet() ? (
    <BottomSheetFlatList
      {...LONG_LIST_PROPS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    />
  ) : (
    <FlatList {...LONG_LIST_PROPS} keyboardShouldPersistTaps="handled" {...props} />
  );
}
