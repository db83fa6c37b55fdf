import type { ReactElement } from "react";
import { Platform, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme";

export { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";

export type FieldScrollViewProps = ScrollViewProps & {
  /** The height of what lies between this view and the keyboard. By default, one row of controls. */
  footerHeight?: number;
};

/** Keeps the caret of the focused field in view. It belongs inside a KeyboardAvoidingView. */
export function FieldScrollView({
  footerHeight = sizes.touchTarget + spacing.lg,
  ...props
}: FieldScrollViewProps): ReactElement {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <KeyboardAwareScrollView
      {...props}
      // The default mode wraps the view in one that always grows.
      mode="layout"
      bottomOffset={footerHeight + spacing.xl}
      // The KeyboardAvoidingView has made room for the keyboard already.
      extraKeyboardSpace={-keyboardHeight}
    />
  );
}

/** Returns the padding that keeps a bottom sheet's content clear of the home bar. */
export function useSheetBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  // A sheet rises by React Native's keyboard height, which includes `bottom` only on iOS.
  return isKeyboardVisible && Platform.OS === "ios" ? 0 : bottom;
}
