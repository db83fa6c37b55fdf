import { createContext, type ReactElement, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

export type Theme = { colors: Colors; isDark: boolean };
type ThemePreference = "system" | "light" | "dark";

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
