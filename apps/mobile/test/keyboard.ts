import { ScrollView, View } from "react-native";
import { create } from "zustand";

const useKeyboardState = create(() => ({ height: 0, isVisible: false }));

/** The library's own mock consists of `jest.fn` results, which `restoreMocks` would erase. */
export const keyboardModule = {
  KeyboardProvider: View,
  KeyboardAvoidingView: View,
  KeyboardAwareScrollView: ScrollView,
  useKeyboardState,
};

export function setKeyboardHeight(height: number) {
  useKeyboardState.setState({ height, isVisible: height > 0 });
}
