import type { ViewStyle } from "react-native";

/**
 * Excludes a view's content from painting, hit testing and the Tab key. Unlike `display: none`, it
 * keeps the layout. react-native-web forwards the property, which React Native's types omit.
 */
export const HIDDEN_STYLE = { contentVisibility: "hidden", zIndex: -1 } as ViewStyle;
