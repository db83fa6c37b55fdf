import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import type { SliderProps } from "./slider-props";

const THUMB_SIZE = spacing.xl;
const TRACK_HEIGHT = 6;
const INPUT_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  margin: 0,
  opacity: 0,
};

/** An invisible range input over the drawn track provides the pointer and keyboard behavior. */
export function Slider({
  label,
  value,
  maxValue,
  step,
  disabled,
  onChange,
  onRelease,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isFocusVisible, setIsFocusVisible] = useState(false);
  const position = `${(100 * value) / maxValue}%` as const;

  // React's `onChange` is the DOM's input event. Only the DOM's change event marks the release.
  useEffect(() => {
    const input = inputRef.current;
    if (!input) {
      return;
    }
    const reportRelease = (): void => onRelease(input.valueAsNumber);
    input.addEventListener("change", reportRelease);
    return (): void => input.removeEventListener("change", reportRelease);
  }, [onRelease]);

  return (
    <View style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
      </View>
      {!disabled && (
        <View style={styles.thumbRange}>
          <View style={[styles.thumb, isFocusVisible && styles.focusedThumb, { left: position }]} />
        </View>
      )}
      <input
        ref={inputRef}
        type="range"
        aria-label={label}
        value={value}
        max={maxValue}
        step={step}
        disabled={disabled}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        onFocus={(event) => setIsFocusVisible(event.target.matches(":focus-visible"))}
        onBlur={() => setIsFocusVisible(false)}
        style={INPUT_STYLE}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  slider: { height: sizes.touchTarget, justifyContent: "center" },
  track: { height: TRACK_HEIGHT, borderRadius: radius.full, backgroundColor: colors.separator },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.full, backgroundColor: colors.primary },
  thumbRange: { position: "absolute", left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: isDark ? colors.textPrimary : colors.surface,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
  focusedThumb: { borderWidth: spacing.xxs, borderColor: colors.primary },
}));
