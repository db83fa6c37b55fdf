import type { ReactElement } from "react";
import { Text } from "react-native";

import { splitAtSpans } from "@/lib/text-span";
import { createThemedStyles, typography } from "@/theme";

import type { GrowingTextInputProps } from "./growing-text-input-props";
import { TextInput } from "./TextInput";

/** A borderless input that grows with its text. */
export function GrowingTextInput({
  label,
  value,
  highlightedSpans,
  maxHeight,
  onSubmit,
  style,
  ...inputProps
}: GrowingTextInputProps): ReactElement {
  const styles = useStyles();
  // When only its children are emptied, an iOS input keeps the height of its previous text.
  const hasStyledText = highlightedSpans !== undefined && value !== "";

  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      // Styled text is passed as children, and Android throws if `value` is also set.
      value={hasStyledText ? undefined : value}
      multiline
      scrollEnabled={maxHeight !== undefined}
      submitBehavior={onSubmit ? "submit" : "newline"}
      returnKeyType={onSubmit ? "done" : "default"}
      onSubmitEditing={onSubmit}
      style={[styles.input, { maxHeight }, style]}
    >
      {hasStyledText && (
        <Text>
          {splitAtSpans(value, highlightedSpans).map(({ text, span }, index) => (
            <Text key={index} style={span && styles.highlight}>
              {text}
            </Text>
          ))}
        </Text>
      )}
    </TextInput>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { ...typography.row, textAlignVertical: "top" },
  highlight: { color: colors.primary, backgroundColor: colors.primaryTint },
}));
