import { type CSSProperties, type ReactElement, useState } from "react";

import { useLocaleSettings } from "@/i18n";
import { convertFromWallClockMs, convertToWallClockMs, formatInstant } from "@/lib/time";
import { radius, sizes, spacing, typography, useTheme } from "@/theme";

import type { DateTimeInputProps } from "./DateTimeInput";

// A year passes through 0002, 0020 and 0202 while it is typed; the bounds make those invalid.
const DATE_BOUNDS = { min: "1900-01-01", max: "2999-12-31" };

export function DateTimeInput({
  mode,
  label,
  valueMs,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { timeZone } = useLocaleSettings();
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const wallClock = formatInstant(convertToWallClockMs(valueMs, timeZone));
  const parts = { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };

  function handleChange({ value, validity }: HTMLInputElement): void {
    setIncompleteText(validity.valid ? null : value);
    if (!validity.valid) return;
    const nextParts = { ...parts, [mode]: value };
    onChange(convertFromWallClockMs(Date.parse(`${nextParts.date}T${nextParts.time}Z`), timeZone));
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      {...(mode === "date" && DATE_BOUNDS)}
      value={incompleteText ?? parts[mode]}
      onChange={(event) => handleChange(event.target)}
      onBlur={() => setIncompleteText(null)}
      style={{
        ...INPUT_STYLE,
        color: colors.textPrimary,
        backgroundColor: colors.controlBackground,
        outlineColor: colors.primary,
        colorScheme: isDark ? "dark" : "light",
      }}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  padding: `0 ${spacing.sm}px`,
  border: "none",
  borderRadius: radius.control,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.row.fontSize,
};
