import type { Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { TextSpan } from "@/lib/text-span";

export type GrowingTextInputProps = Pick<
  TextInputProps,
  "onChangeText" | "onFocus" | "onBlur" | "placeholder" | "maxLength" | "autoFocus" | "style"
> & {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  value: string;
  /** Parts of `value` to tint. Pass it always or never, since it changes how text is rendered. */
  highlightedSpans?: readonly TextSpan[];
  /** From this height on, the text scrolls. */
  maxHeight?: number;
  /** Makes the return key call this function instead of starting a line. The focus stays. */
  onSubmit?: () => void;
};
