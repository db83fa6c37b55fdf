import { pick } from "es-toolkit";
import { type ComponentType, createContext, type ReactElement, type Ref, use } from "react";
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  type ListRenderItem,
} from "react-native";
import Animated, { type LinearTransition } from "react-native-reanimated";

import { useRowTransition } from "./use-row-transition";

export type AnimatedListProps<Row> = Omit<
  FlatListProps<Row>,
  "data" | "renderItem" | "CellRendererComponent"
> & {
  data: readonly Row[];
  renderItem: ListRenderItem<Row>;
  /** Replaces `FlatList`, such as with `SheetFlatList`. */
  ListComponent?: ComponentType<FlatListProps<Row>>;
  ref?: Ref<FlatList<Row>>;
};

const CellLayoutContext = createContext<LinearTransition | undefined>(undefined);

/** A `FlatList` whose rows fade in, fade out and move when `data` changes. */
export function AnimatedList<Row>({
  data,
  renderItem,
  keyExtractor = getDefaultKey,
  ListComponent = FlatList,
  ...listProps
}: AnimatedListProps<Row>): ReactElement {
  const { itemLayoutAnimation, ...rowProps } = useRowTransition({
    rows: data,
    getKey: keyExtractor,
    renderItem,
  });
  return (
    <CellLayoutContext value={itemLayoutAnimation}>
      <ListComponent
        {...listProps}
        {...rowProps}
        keyExtractor={keyExtractor}
        CellRendererComponent={MovingCell}
      />
    </CellLayoutContext>
  );
}

/** Unlike the cell of `Animated.FlatList`, it forwards `onFocusCapture`, which keeps a focused row mounted. */
function MovingCell<Row>(props: CellRendererProps<Row>): ReactElement {
  const viewProps = pick(props, ["style", "onLayout", "onFocusCapture", "children"]);
  return <Animated.View {...viewProps} layout={use(CellLayoutContext)} />;
}

/** Returns the key that `FlatList` uses without a `keyExtractor`. */
function getDefaultKey(row: unknown, index: number): string {
  const { key, id } = row as { key?: string; id?: string };
  return key ?? id ?? String(index);
}
