import { render, renderHook, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { setKeyboardHeight } from "@/test/keyboard";

import { FieldScrollView, useSheetBottomInset } from "./keyboard-layout";

const INSETS = { top: 0, right: 0, bottom: 34, left: 0 };

function Insets({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

test("a sheet stays clear of the home bar", () => {
  const { result } = renderHook(useSheetBottomInset, { wrapper: Insets });

  expect(result.current).toBe(34);
});

test("a sheet above the keyboard keeps only the inset that the keyboard's height omits", () => {
  setKeyboardHeight(300);

  const { result } = renderHook(useSheetBottomInset, { wrapper: Insets });

  expect(result.current).toBe(Platform.select({ ios: 0, android: 34 }));
});

test("a form keeps the caret above its footer", () => {
  render(<FieldScrollView testID="fields" footerHeight={120} />);

  expect(screen.getByTestId("fields").props.bottomOffset).toBeGreaterThan(120);
});
