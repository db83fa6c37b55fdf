import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsInBottomSheet } from "@/components/inputs/use-is-in-bottom-sheet";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";

/** The virtualized list of a Sheet with `layout="list"`. */
export function SheetFlatList<Item>(props: FlatListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const listProps: FlatListProps<Item> = {
    ...LONG_LIST_PROPS,
    keyboardShouldPersistTaps: "handled",
    ...props,
  };
  return useIsInBottomSheet() ? (
    <BottomSheetFlatList contentContainerStyle={{ paddingBottom: insets.bottom }} {...listProps} />
  ) : (
    <FlatList {...listProps} />
  );
}
