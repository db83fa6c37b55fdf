import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, motion, radius, sizes, spacing } from "@/theme";

type SheetPanelProps = {
  isOpen: boolean;
  hasFixedHeight: boolean;
  /** If this increases while `isOpen` stays true, the swipe was ignored and the panel reopens. */
  swipeCount: number;
  onSwipeDown: () => void;
  children: ReactNode;
};

const FIXED_SNAP_POINTS = ["88%"];
const ENTER_TIMING = { duration: motion.enterMs, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: motion.exitMs, easing: Easing.in(Easing.quad) };

// Without a threshold, the panel's pan would capture horizontal scrolls and sliders on Android.
const PAN_ACTIVATION_OFFSETS: [number, number] = [-spacing.sm, spacing.sm];

export function SheetPanel({
  isOpen,
  hasFixedHeight,
  swipeCount,
  onSwipeDown,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose(EXIT_TIMING);
    } else if (swipeCount > 0) {
      sheetRef.current?.snapToIndex(0);
    }
  }, [isOpen, swipeCount]);

  return (
    <View style={styles.column}>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={hasFixedHeight ? FIXED_SNAP_POINTS : undefined}
        enableDynamicSizing={!hasFixedHeight}
        enablePanDownToClose
        enableOverDrag={false}
        enableBlurKeyboardOnGesture
        activeOffsetY={PAN_ACTIVATION_OFFSETS}
        topInset={insets.top + spacing.sm}
        keyboardBehavior={hasFixedHeight ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        // An edge-to-edge window is not resized for the keyboard, so the sheet must move itself.
        android_keyboardInputMode="adjustPan"
        animationConfigs={ENTER_TIMING}
        backgroundComponent={PanelBackground}
        handleComponent={PanelHandle}
        onClose={onSwipeDown}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

function PanelBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function PanelHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, width: "100%", maxWidth: sizes.maxSheetWidth, pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: spacing.xxl + spacing.xs,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.separator,
  },
}));
