import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { weakMapMemoize } from "reselect";

/**
 * Returns a function that builds one style per combination of its arguments, which must be few.
 * Unlike an inline object, such a style is processed once and not by each view that uses it.
 */
export function createCachedStyle<Arguments extends unknown[], Style extends ViewStyle | TextStyle>(
  buildStyle: (...args: Arguments) => Style,
): (...args: Arguments) => Style {
  return weakMapMemoize(
    (...args: Arguments) => StyleSheet.create({ style: buildStyle(...args) }).style,
  );
}
