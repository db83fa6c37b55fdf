import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EDGE_WIDTH } from "@/features/schedule/item-appearance";

type BlockEdgeProps = { color: string; lineStyle: "solid" | "dotted" };

/** The line at the left of a block. iOS cannot dot one side alone, so the block clips the others. */
export function BlockEdge({ color, lineStyle }: BlockEdgeProps): ReactElement {
  return <View style={[styles.edge, { borderColor: color, borderStyle: lineStyle }]} />;
}

const CLIPPED_INSET = -2 * EDGE_WIDTH;

const styles = StyleSheet.create({
  edge: {
    position: "absolute",
    left: 0,
    top: CLIPPED_INSET,
    right: CLIPPED_INSET,
    bottom: CLIPPED_INSET,
    borderWidth: EDGE_WIDTH,
    pointerEvents: "none",
  },
});
