import type { ReactElement, Ref } from "react";
import type { FlatList, FlatListProps, ListRenderItem } from "react-native";
import Animated from "react-native-reanimated";

import { useRowTransition } from "./use-row-transition";

export type AnimatedListProps<Row> = Omit<
  FlatListProps<Row>,
  "data" | "renderItem" | "CellRendererComponent"
> & {
  data: readonly Row[];
  renderItem: ListRenderItem<Row>;
  ref?: Ref<FlatList<Row>>;
};

/** A `FlatList` whose rows fade in, fade out and move when `data` changes. */
export function AnimatedList<Row>({
  data,
  renderItem,
  keyExtractor = getDefaultKey,
  ...listProps
}: AnimatedListProps<Row>): ReactElement {
  const transitionProps = useRowTransition({ rows: data, getKey: keyExtractor, renderItem });
  return <Animated.FlatList {...listProps} {...transitionProps} keyExtractor={keyExtractor} />;
}

/** Returns the key that `FlatList` uses without a `keyExtractor`. */
function getDefaultKey(row: unknown, index: number): string {
  const { key, id } = row as { key?: string; id?: string };
  return key ?? id ?? String(index);
}
