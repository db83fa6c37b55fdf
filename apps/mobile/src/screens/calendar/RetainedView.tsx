import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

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
    <View aria-hidden={!children} style={[StyleSheet.absoluteFill, !children && styles.hidden]}>
      {lastChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: Platform.select<ViewStyle>({
    default: { display: "none" },
    // A browser discards the layout of an element with `display: none`.
    web: { contentVisibility: "hidden", zIndex: -1 } as ViewStyle,
  }),
});
