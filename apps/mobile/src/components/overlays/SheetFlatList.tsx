import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useIsInBottomSheet } from "@/components/inputs/use-is-in-bottom-sheet";
import { useSheetBottomInset } from "@/components/keyboard/keyboard-layout";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useHeaderHairline } from "@/components/lists/use-header-hairline";

/** The virtualized list of a Sheet with `layout="list"`. */
export function SheetFlatList<Item>(props: FlatListProps<Item>): ReactElement {
  const paddingBottom = useSheetBottomInset();
  const hairlineProps = useHeaderHairline();
  const listProps: FlatListProps<Item> = {
    ...LONG_LIST_PROPS,
    ...hairlineProps,
    keyboardShouldPersistTaps: "handled",
    ...props,
  };
  return useIsInBottomSheet() ? (
    <BottomSheetFlatList contentContainerStyle={{ paddingBottom }} {...listProps} />
  ) : (
    <FlatList {...listProps} />
  );
}
