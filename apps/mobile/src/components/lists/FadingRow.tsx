import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { buildEnterAnimation, buildExitAnimation } from "@/theme/animations";

type FadingRowProps = {
  isAdded: boolean;
  isRemoved: boolean;
  durationMs: number;
  children: ReactNode;
};

const TRANSPARENT = { opacity: 0 };

export function FadingRow({
  isAdded,
  isRemoved,
  durationMs,
  children,
}: FadingRowProps): ReactElement {
  return (
    <Animated.View
      aria-hidden={isRemoved}
      style={[
        isAdded && buildEnterAnimation(TRANSPARENT, durationMs),
        isRemoved && buildExitAnimation(TRANSPARENT, durationMs),
        isRemoved && styles.removed,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  removed: { pointerEvents: "none" },
});
