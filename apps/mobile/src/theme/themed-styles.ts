import { memoize } from "es-toolkit";
import { StyleSheet } from "react-native";

import { type Theme, useTheme } from "./ThemeProvider";

/** Returns a hook for the styles of `buildStyles`, which runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
