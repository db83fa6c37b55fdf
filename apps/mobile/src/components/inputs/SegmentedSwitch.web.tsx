import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { createThemedStyles, radius, shadows, sizes, spacing } from "@/theme";

import type { SegmentedSwitchProps } from "./SegmentedSwitch";

/** The library's control gives a browser no selected state, so the segments are toggle buttons. */
export function SegmentedSwitch<Value>({
  options,
  value,
  onChange,
  style,
}: SegmentedSwitchProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.track} />
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.slider} />}
            <Text
              variant="label"
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "textPrimary" : "textSecondary"}
              align="center"
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: "row", alignItems: "center" },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    height: sizes.segmentHeight,
    borderRadius: radius.block + spacing.xxs,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    // The segments are equally wide, unless a label needs more.
    minWidth: "auto",
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  label: { minWidth: sizes.minSegmentWidth - 2 * spacing.xs },
  slider: {
    position: "absolute",
    left: spacing.xxs,
    right: spacing.xxs,
    height: sizes.segmentHeight - 2 * spacing.xxs,
    borderRadius: radius.block,
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.raised,
  },
}));
