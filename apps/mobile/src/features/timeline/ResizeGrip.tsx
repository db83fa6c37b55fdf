import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity, radius, sizes, spacing } from "@/theme";

import { HANDLE_SIZE } from "./block-layout";

type ResizeGripProps = { color: string; isNarrow: boolean; isShort: boolean };

const GRIP_WIDTH = spacing.lg;
const GRIP_OPACITY = 0.35;

/** Marks the resize handle at the end of a block. */
export function ResizeGrip({ color, isNarrow, isShort }: ResizeGripProps): ReactElement {
  return (
    <View
      testID="resize-handle"
      style={[
        styles.grip,
        isNarrow ? styles.centered : styles.inCorner,
        isShort && styles.belowSingleLine,
        { backgroundColor: applyOpacity(color, GRIP_OPACITY) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grip: {
    position: "absolute",
    bottom: spacing.xs - sizes.hairline,
    height: spacing.xxs,
    borderRadius: radius.full,
  },
  centered: { left: "33%", right: "33%" },
  inCorner: { right: (HANDLE_SIZE - GRIP_WIDTH) / 2, width: GRIP_WIDTH },
  belowSingleLine: { bottom: 0 },
});
