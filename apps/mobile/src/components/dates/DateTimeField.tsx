import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { DateTimeInput } from "./DateTimeInput";

type DateTimeFieldProps = {
  label: string;
  /** An instant, shown and edited in the user's time zone. */
  valueMs: number;
  onChange: (valueMs: number) => void;
  mode?: "datetime" | "date" | "time";
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A label with the platform's date and time pickers. */
export function DateTimeField({
  label,
  valueMs,
  onChange,
  mode = "datetime",
  error,
  style,
}: DateTimeFieldProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={style}>
      <View style={styles.row}>
        <Text variant="row" color={error ? "error" : "textPrimary"} style={styles.label}>
          {label}
        </Text>
        <View style={styles.inputs}>
          {mode !== "time" && (
            <DateTimeInput
              mode="date"
              label={translate("common.dateOf", { label })}
              valueMs={valueMs}
              onChange={onChange}
            />
          )}
          {mode !== "date" && (
            <DateTimeInput
              mode="time"
              label={translate("common.timeOf", { label })}
              valueMs={valueMs}
              onChange={onChange}
            />
          )}
        </View>
      </View>
      {error ? <ErrorMessage message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: spacing.xs,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1 },
  inputs: { flexDirection: "row", gap: spacing.sm },
});
