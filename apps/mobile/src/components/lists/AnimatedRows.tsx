import type { ReactElement } from "react";
import Animated from "react-native-reanimated";

import { useRowTransition } from "./use-row-transition";

type AnimatedRowsProps<Row> = {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
};

/** Like `AnimatedList`, for a few rows inside another scroll view. */
export function AnimatedRows<Row>({
  rows,
  getKey,
  renderRow,
}: AnimatedRowsProps<Row>): ReactElement[] {
  const { data, renderItem, itemLayoutAnimation } = useRowTransition({
    rows,
    getKey,
    renderItem: ({ item }) => renderRow(item),
  });
  return data.map((item, index) => (
    <Animated.View key={getKey(item)} layout={itemLayoutAnimation}>
      {renderItem({ item, index })}
    </Animated.View>
  ));
}
