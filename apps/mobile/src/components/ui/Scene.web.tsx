import { type NativeStackNavigationOptions, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

export const STACK_SCENE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Otherwise the stack gives a covered screen `display: none`, and its lists lose their layout.
  presentation: "transparentModal",
};

/** Excludes a screen without focus from painting, hit testing and the Tab key. It keeps its layout. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // react-native-web forwards this CSS property; React Native's types omit it.
  hidden: { contentVisibility: "hidden" } as ViewStyle,
});
