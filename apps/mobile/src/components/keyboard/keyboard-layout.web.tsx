// A browser moves the page for its keyboard, and scrolls to the caret.
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { FieldScrollViewProps } from "./keyboard-layout";

export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView } from "react-native";

export function FieldScrollView({ footerHeight: _, ...props }: FieldScrollViewProps): ReactElement {
  return <ScrollView {...props} />;
}

export function useSheetBottomInset(): number {
  return useSafeAreaInsets().bottom;
}
