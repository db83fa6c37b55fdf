import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HIDDEN_STYLE } from "@/components/primitives/hidden-style";

/**
 * Fills its parent with `children`. While there are none, the last ones stay mounted but hidden,
 * so showing them again is quick and keeps their scroll position.
 */
export function RetainedView({ children }: { children: ReactElement | false }): ReactElement {
  const [lastChildren, setLastChildren] = useState(children);
  if (children && children !== lastChildren) {
    setLastChildren(children);
  }
  return (
    <View aria-hidden={!children} style={[StyleSheet.absoluteFill, !children && HIDDEN_STYLE]}>
      {lastChildren}
    </View>
  );
}
