import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps } from "react-native";

import { useHeaderHairline } from "./use-header-hairline";

type ScreenFlatListProps<Item> = Omit<FlatListProps<Item>, "style" | "onScroll"> & {
  ref?: Ref<FlatList<Item>>;
};

/** The list that scrolls under a screen's header. */
export function ScreenFlatList<Item>(props: ScreenFlatListProps<Item>): ReactElement {
  const hairlineProps = useHeaderHairline();
  return <FlatList {...props} {...hairlineProps} />;
}
