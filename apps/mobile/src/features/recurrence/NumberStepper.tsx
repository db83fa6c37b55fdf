import { clamp } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { TextInput } from "@/components/inputs/TextInput";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import {
  createThemedStyles,
  fontWeights,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from "@/theme";

type NumberStepperProps = {
  label: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
};

/** Edits a whole number from 1 to `maxValue`, by steps or by typing. */
export function NumberStepper({
  label,
  value,
  maxValue,
  onChange,
}: NumberStepperProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  // The input may be empty while the user replaces its digits.
  const [isCleared, setIsCleared] = useState(false);

  function changeValue(nextValue: number): void {
    setIsCleared(nextValue === 0);
    onChange(clamp(nextValue, 1, maxValue));
  }

  return (
    <View style={styles.row}>
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={translate("recurrence.decrease", { label })}
          size={sizes.iconMedium}
          disabled={value <= 1}
          onPress={() => changeValue(value - 1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          value={isCleared ? "" : String(value)}
          onChangeText={(text) => changeValue(Number(text.replace(/\D/g, "")))}
          onBlur={() => setIsCleared(false)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          label={translate("recurrence.increase", { label })}
          size={sizes.iconMedium}
          disabled={value >= maxValue}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.row },
  label: { flex: 1 },
  stepper: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
  input: { width: sizes.touchTarget, textAlign: "center", fontWeight: fontWeights.semibold },
}));
