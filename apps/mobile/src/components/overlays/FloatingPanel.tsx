import { type ReactElement, type ReactNode, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { KeyboardAvoidingView } from "@/components/keyboard/keyboard-layout";
import { createThemedStyles, motion, radius, shadows, sizes, spacing } from "@/theme";

type FloatingPanelProps = { isOpen: boolean; hasFixedHeight: boolean; children: ReactNode };

const TOP_OFFSET_RATIO = 0.12;
const FIXED_HEIGHT = 560;

/** A sheet's panel in a wide window. Its top is fixed, so growing content moves no control. */
export function FloatingPanel({
  isOpen,
  hasFixedHeight,
  children,
}: FloatingPanelProps): ReactElement {
  const styles = useStyles();
  const marginTop = useWindowDimensions().height * TOP_OFFSET_RATIO;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: motion.exitMs }));
  }, [isOpen, opacity]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.column}>
      <Animated.View
        style={[styles.panel, hasFixedHeight && styles.fixedHeight, { marginTop }, fadeStyle]}
      >
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, width: "100%", maxWidth: sizes.maxSheetWidth, pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    overflow: "hidden",
    marginBottom: spacing.xl,
    paddingTop: spacing.sm,
    borderRadius: radius.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  fixedHeight: { height: FIXED_HEIGHT },
}));
