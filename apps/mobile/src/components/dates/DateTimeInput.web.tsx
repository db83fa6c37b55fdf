import { type CSSProperties, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useLocaleSettings } from "@/i18n";
import {
  convertFromWallClockMs,
  convertToWallClockMs,
  formatInstant,
  getDateInZone,
  getInstantMs,
  getMinuteOfDay,
} from "@/lib/time";
import { radius, sizes, spacing, typography, useTheme } from "@/theme";

import type { DateTimeInputProps } from "./DateTimeInput";
import { TimeTextInput } from "./TimeTextInput";
import { useDateTimeText } from "./use-date-time-text";

// A year passes through 0002, 0020 and 0202 while it is typed; the bounds make those invalid.
const DATE_BOUNDS = { min: "1900-01-01", max: "2999-12-31" };

/** With a mouse, a time is typed as text: a browser's time input ignores the user's time format. */
export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, valueMs, onChange } = props;
  const { timeZone } = useLocaleSettings();
  if (mode === "date" || !matchMedia("(pointer: fine)").matches) {
    return <PickerInput {...props} />;
  }
  const date = getDateInZone(valueMs, timeZone);
  return (
    <TimeTextInput
      label={label}
      minuteOfDay={getMinuteOfDay(valueMs, timeZone)}
      onChange={(minuteOfDay) => onChange(getInstantMs(date, minuteOfDay, timeZone))}
    />
  );
}

/**
 * A browser formats its input in its own locale. The input is therefore visible only while it is
 * typed in; otherwise it is a transparent overlay on the value in the user's locale.
 */
function PickerInput({ mode, label, valueMs, onChange }: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { timeZone } = useLocaleSettings();
  const valueText = useDateTimeText(mode, valueMs);
  const [isTyping, setIsTyping] = useState(false);
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const wallClock = formatInstant(convertToWallClockMs(valueMs, timeZone));
  const parts = { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };

  function handleChange({ value, validity }: HTMLInputElement): void {
    setIncompleteText(validity.valid ? null : value);
    if (!validity.valid) {
      return;
    }
    const nextParts = { ...parts, [mode]: value };
    onChange(convertFromWallClockMs(Date.parse(`${nextParts.date}T${nextParts.time}Z`), timeZone));
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.controlBackground }]}>
      {!isTyping && (
        <Text aria-hidden variant="row" isTabular={mode === "time"} style={styles.value}>
          {valueText}
        </Text>
      )}
      <input
        required
        type={mode}
        aria-label={label}
        {...(mode === "date" && DATE_BOUNDS)}
        value={incompleteText ?? parts[mode]}
        onChange={(event) => handleChange(event.target)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setIsTyping(true)}
        onBlur={() => {
          setIsTyping(false);
          setIncompleteText(null);
        }}
        style={{
          ...INPUT_STYLE,
          ...(!isTyping && TRANSPARENT_OVERLAY_STYLE),
          color: colors.textPrimary,
          outlineColor: colors.primary,
          colorScheme: isDark ? "dark" : "light",
        }}
      />
    </View>
  );
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: "border-box",
  height: sizes.touchTarget,
  padding: `0 ${spacing.sm}px`,
  border: "none",
  borderRadius: radius.control,
  background: "none",
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.row.fontSize,
};

const TRANSPARENT_OVERLAY_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  opacity: 0,
};

const styles = StyleSheet.create({
  field: { minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radius.control },
  value: { paddingHorizontal: spacing.md },
});
