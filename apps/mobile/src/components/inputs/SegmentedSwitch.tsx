import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { Platform, type StyleProp, useWindowDimensions, View, type ViewStyle } from "react-native";

import {
  createThemedStyles,
  fontWeights,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from "@/theme";

export type SegmentedSwitchProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

const TRACK_INSET = (sizes.touchTarget - sizes.segmentHeight) / 2;

// iOS has a system control. Elsewhere the library draws one, which is made transparent and as
// tall as a touch target, over a track of the visible height.
const IS_SYSTEM_CONTROL = Platform.OS === "ios";

export function SegmentedSwitch<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedSwitchProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // The system control keeps its font size.
  const widthScale = IS_SYSTEM_CONTROL ? 1 : clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const minWidth = options.length * sizes.minSegmentWidth * widthScale;
  const labels = options.map((option) => option.label);
  const { fontSize } = typography.label;
  // On Android, the library takes each segment's accessible name from its untyped `testIDS`.
  const accessibilityProps = { testIDS: labels, accessibilityHintSeperator: "/" };

  return (
    <View style={[styles.container, { minWidth }, style]}>
      {!IS_SYSTEM_CONTROL && <View style={styles.track} />}
      <SegmentedControl
        {...accessibilityProps}
        values={labels}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          if (option) {
            onChange(option.value);
          }
        }}
        appearance={isDark ? "dark" : "light"}
        tintColor={colors.selectedSegment}
        backgroundColor={IS_SYSTEM_CONTROL ? undefined : "transparent"}
        fontStyle={{ fontSize, fontWeight: fontWeights.medium, color: colors.textSecondary }}
        activeFontStyle={{ fontSize, fontWeight: fontWeights.semibold, color: colors.textPrimary }}
        sliderStyle={styles.slider}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: sizes.touchTarget, justifyContent: "center" },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    height: sizes.segmentHeight,
    borderRadius: radius.block + spacing.xxs,
    backgroundColor: colors.controlBackground,
  },
  control: { height: IS_SYSTEM_CONTROL ? sizes.segmentHeight : sizes.touchTarget },
  slider: {
    top: TRACK_INSET + spacing.xxs,
    bottom: TRACK_INSET + spacing.xxs,
    borderRadius: radius.block,
  },
}));
