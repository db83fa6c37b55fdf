import { type ReactElement, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { buildTransition } from "@/theme/animations";
import { useMotion } from "@/theme/use-motion";

/** Animates each change of the height of `children`, so that the views below them slide. */
export function AnimatedHeight({ children }: { children: ReactNode }): ReactElement {
  const { exitMs } = useMotion();
  const [height, setHeight] = useState<number>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) {
      setHeight(layout.height);
    }
  }

  return (
    <Animated.View style={[styles.viewport, { height }, buildTransition(["height"], exitMs)]}>
      <View onLayout={handleLayout} style={height !== undefined && styles.unconstrained}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  unconstrained: { position: "absolute", top: 0, left: 0, right: 0 },
});
