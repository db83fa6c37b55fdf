import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { opacities, sizes } from "@/theme";

type ItemOutlineProps = { color: string; style: StyleProp<ViewStyle> };

/** The dashed border of a future occurrence. `style` gives its bounds and its corner radius. */
export function ItemOutline({ color, style }: ItemOutlineProps): ReactElement {
  return <View style={[style, styles.outline, { borderColor: color }]} />;
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    opacity: opacities.disabled,
    pointerEvents: "none",
  },
});
