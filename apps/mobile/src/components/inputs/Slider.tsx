import NativeSlider from "@react-native-community/slider";
import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from "react-native";

import { sizes, useTheme } from "@/theme";

import type { SliderProps } from "./slider-props";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function Slider({
  label,
  value,
  maxValue,
  step,
  disabled,
  onChange,
  onRelease,
}: SliderProps): ReactElement {
  const { colors } = useTheme();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === "increment" ? step : -step;
    if (!disabled) {
      onRelease(clamp(value + change, 0, maxValue));
    }
  }

  // The wrapper handles accessibility actions, which do not fire `onSlidingComplete`.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <NativeSlider
        testID="native-slider"
        importantForAccessibility="no"
        value={value}
        maximumValue={maxValue}
        step={step}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={Platform.select({ ios: colors.separator, default: colors.outline })}
        thumbTintColor={Platform.select({ android: colors.primary })}
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
