import { type ReactElement, useRef } from "react";
import {
  type FocusEvent,
  ScrollView,
  StyleSheet,
  Text,
  type TextInputKeyPressEvent,
} from "react-native";

import { splitAtSpans } from "@/lib/text-span";
import { createThemedStyles, spacing, typography, useTheme } from "@/theme";

import type { GrowingTextInputProps } from "./growing-text-input-props";
import { TextInput } from "./TextInput";

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = "\u200B";

/**
 * A textarea neither grows nor styles parts of its text, so it transparently overlays a copy of the
 * text that does both.
 */
export function GrowingTextInput({
  label,
  value,
  highlightedSpans = [],
  maxHeight,
  onSubmit,
  style,
  ...inputProps
}: GrowingTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const caretOnlyStyle = { color: "transparent", caretColor: colors.primary };
  const isAutoFocusingRef = useRef(inputProps.autoFocus);

  /** A browser would put the caret before the text that the input opens with. */
  function handleFocus(event: FocusEvent): void {
    if (isAutoFocusingRef.current && event.target instanceof HTMLTextAreaElement) {
      event.target.setSelectionRange(value.length, value.length);
    }
    isAutoFocusingRef.current = false;
    inputProps.onFocus?.(event);
  }

  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const keyEvent = event.nativeEvent;
    if (!onSubmit || !(keyEvent instanceof KeyboardEvent)) {
      return;
    }
    if (keyEvent.key === "Enter" && !keyEvent.shiftKey && !keyEvent.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  }

  return (
    <ScrollView style={[styles.container, { maxHeight }]} keyboardShouldPersistTaps="always">
      <Text aria-hidden style={[styles.text, style]}>
        {splitAtSpans(value, highlightedSpans).map(({ text, span }, index) => (
          <Text key={index} style={span && styles.highlight}>
            {text}
          </Text>
        ))}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        multiline
        enterKeyHint={onSubmit ? "done" : "enter"}
        onFocus={handleFocus}
        onKeyPress={submitOnEnter}
        style={[styles.text, style, StyleSheet.absoluteFill, styles.input, caretOnlyStyle]}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 0 },
  text: { ...typography.row, color: colors.textPrimary },
  input: { overflow: "hidden" },
  highlight: {
    color: colors.primary,
    backgroundColor: colors.primaryTint,
    borderRadius: spacing.xs,
    boxShadow: `0 0 0 1px ${colors.primaryTint}`,
  },
}));
