import { pick } from "es-toolkit";
import { type ComponentType, createContext, type ReactElement, type Ref, use } from "react";
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  StyleSheet,
} from "react-native";
import Animated, { type LinearTransition } from "react-native-reanimated";

import { useRowTransition } from "./use-row-transition";

export type AnimatedListProps<Row> = Omit<
  FlatListProps<Row>,
  "data" | "renderItem" | "CellRendererComponent" | "ListFooterComponent" | "stickyHeaderIndices"
> & {
  data: readonly Row[];
  renderItem: ListRenderItem<Row>;
  /** Identifies what is listed, such as a search text. When it changes, the rows change at once. */
  contentKey?: string;
  isStickyRow?: (row: Row) => boolean;
  ListFooterComponent?: ReactElement | null;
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
  contentKey,
  isStickyRow,
  ListFooterComponent: footer,
  ListComponent = FlatList,
  ...listProps
}: AnimatedListProps<Row>): ReactElement {
  const { itemLayoutAnimation, ...rowProps } = useRowTransition({
    rows: data,
    getKey: keyExtractor,
    renderItem,
    contentKey,
  });
  const firstRowIndex = listProps.ListHeaderComponent ? 1 : 0;
  const stickyIndexes =
    isStickyRow &&
    rowProps.data.flatMap((row, index) => (isStickyRow(row) ? firstRowIndex + index : []));
  return (
    <CellLayoutContext value={itemLayoutAnimation}>
      <ListComponent
        {...listProps}
        {...rowProps}
        keyExtractor={keyExtractor}
        CellRendererComponent={MovingCell}
        stickyHeaderIndices={stickyIndexes}
        ListFooterComponent={
          footer && <Animated.View layout={itemLayoutAnimation}>{footer}</Animated.View>
        }
        ListFooterComponentStyle={styles.footerWrapper}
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

const styles = StyleSheet.create({
  // A phone animates a view's position within its parent, so the wrapper must have no box of its own.
  footerWrapper: { display: "contents" },
});
