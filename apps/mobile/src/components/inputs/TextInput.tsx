import type { ReactElement, Ref } from "react";
import type {
  TextInput as NativeTextInput,
  TextInputProps as NativeTextInputProps,
} from "react-native";

import { createThemedStyles, typography, useTheme } from "@/theme";

import { SheetAwareInput } from "./SheetAwareInput";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a border, for screens and sheets. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <SheetAwareInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...inputProps}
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
