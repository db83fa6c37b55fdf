import type { ReactElement, Ref } from "react";
import type {
  TextInput as NativeTextInput,
  TextInputProps as NativeTextInputProps,
} from "react-native";

import { useDoubleTapGuard } from "@/components/buttons/use-double-tap-guard";
import { createThemedStyles, typography, useTheme } from "@/theme";

import { SheetAwareInput } from "./SheetAwareInput";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a border, for screens and sheets. A double Enter submits `value` once. */
export function TextInput({ style, onSubmitEditing, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const handleSubmit = useDoubleTapGuard(inputProps.value ?? "", onSubmitEditing);
  return (
    <SheetAwareInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...inputProps}
      onSubmitEditing={onSubmitEditing && handleSubmit}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The caret and the enclosing field show the focus, so the browser's outline is removed.
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: typography.row.fontSize,
    color: colors.textPrimary,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
