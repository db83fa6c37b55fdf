import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { opacities } from "@/theme";

import { useIsRemoved } from "./list-freeze";

type RemovableRowProps = { rowId: string; children: ReactNode };

/** Dims a removed row and ignores its taps while a freeze keeps it in its list. */
export function RemovableRow({ rowId, children }: RemovableRowProps): ReactElement {
  const isRemoved = useIsRemoved(rowId);
  return (
    <View aria-hidden={isRemoved} style={isRemoved && styles.removed}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  removed: { opacity: opacities.dragged, pointerEvents: "none" },
});
