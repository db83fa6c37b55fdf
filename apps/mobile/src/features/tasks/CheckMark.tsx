import { type ReactElement, useState } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { createThemedStyles, radius } from "@/theme";
import { buildEnterAnimation, buildExitAnimation } from "@/theme/animations";
import { useMotion } from "@/theme/use-motion";

type CheckMarkProps = { isChecked: boolean; size: number };

const STROKE_WIDTH = 2;
const EMPTY_STYLE = { opacity: 0, transform: [{ scale: 0.3 }] };

/** The disc that fills a checkbox. It animates each change of `isChecked`, but not its mount. */
export function CheckMark({ isChecked, size }: CheckMarkProps): ReactElement | null {
  const styles = useStyles();
  const { exitMs } = useMotion();
  const [wasCheckedOnMount] = useState(isChecked);
  const [hasChanged, setHasChanged] = useState(false);
  if (isChecked !== wasCheckedOnMount && !hasChanged) {
    setHasChanged(true);
  }
  if (!isChecked && !hasChanged) {
    return null;
  }

  const buildAnimation = isChecked ? buildEnterAnimation : buildExitAnimation;
  return (
    <Animated.View
      style={[
        styles.disc,
        { width: size, height: size },
        hasChanged && buildAnimation(EMPTY_STYLE, exitMs),
      ]}
    >
      <View style={[styles.mark, { height: size / 2 }]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  // Two rotated borders need no text layout in the frame after the tap, unlike an icon.
  mark: {
    aspectRatio: 0.55,
    marginTop: -STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderBottomWidth: STROKE_WIDTH,
    borderColor: colors.onPrimary,
    transform: [{ rotate: "45deg" }],
  },
}));
