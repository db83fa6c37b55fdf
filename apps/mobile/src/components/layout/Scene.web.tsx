import { type NativeStackNavigationOptions, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HIDDEN_STYLE } from "@/components/primitives/hidden-style";

export const STACK_SCENE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Otherwise the stack gives a covered screen `display: none`, and its lists lose their layout.
  presentation: "transparentModal",
};

/** Hides a screen that does not have the focus. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && HIDDEN_STYLE]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
