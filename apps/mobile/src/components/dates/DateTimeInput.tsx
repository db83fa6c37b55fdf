import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useLocaleSettings } from "@/i18n";
import { floorToMinute } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing, useTheme } from "@/theme";

import { useDateTimeText } from "./use-date-time-text";

export type DateTimeInputProps = {
  mode: "date" | "time";
  /** The accessible name. */
  label: string;
  valueMs: number;
  onChange: (valueMs: number) => void;
};

/** The iOS picker has no option for its hour cycle, and takes it from its locale. */
const TIME_PICKER_LOCALES = { "12h": "en_US@hours=h12", "24h": "en_GB@hours=h23" };

export function DateTimeInput({
  mode,
  label,
  valueMs,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { locale, timeZone, timeFormat } = useLocaleSettings();
  const valueText = useDateTimeText(mode, valueMs);

  const pickerProps = {
    mode,
    value: new Date(valueMs),
    timeZoneName: timeZone,
    onValueChange: (_: unknown, date: Date) => onChange(floorToMinute(date.getTime())),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={mode === "time" ? TIME_PICKER_LOCALES[timeFormat] : locale}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
      />
    );
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: timeFormat === "24h" })}
      style={styles.button}
    >
      <Text variant="row" isTabular={mode === "time"}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
}));
