import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import { TextInput, type TextInputProps } from "./TextInput";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  labelAction?: LabeledAction;
  error?: string;
  /** A control inside the field, after the text. */
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  labelAction,
  error,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" weight="semibold" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={translate(isRevealed ? "common.hidePassword" : "common.showPassword")}
            color="textSecondary"
            size={sizes.icon}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? <ErrorMessage message={error} /> : null}
      {labelAction && (
        <Touchable onPress={labelAction.onPress} style={styles.labelAction}>
          <Text variant="label" weight="semibold" color="primary">
            {labelAction.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const LABEL_GAP = 6;
const LABEL_ACTION_OVERHANG = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: LABEL_GAP },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minHeight: sizes.button - 2 * sizes.hairline,
    paddingHorizontal: spacing.md + spacing.xxs,
  },
  multiline: { minHeight: 2 * sizes.button, paddingVertical: spacing.md, textAlignVertical: "top" },
  labelAction: {
    position: "absolute",
    top: -LABEL_ACTION_OVERHANG,
    right: 0,
    minHeight: sizes.touchTarget,
    paddingTop: LABEL_ACTION_OVERHANG,
  },
}));
