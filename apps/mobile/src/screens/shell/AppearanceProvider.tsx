import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { useOptionalUser } from "@/data/auth/hooks";
import { getDeviceLocaleSettings, I18nProvider } from "@/i18n";
import { setSystemColorScheme } from "@/platform/color-scheme";
import { ThemeProvider, useTheme } from "@/theme";

/** Applies the signed-in user's theme and locale, or else the device's. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const user = useOptionalUser();
  const preference = user?.theme ?? "system";
  useEffect(() => setSystemColorScheme(preference), [preference]);

  return (
    <ThemeProvider preference={preference}>
      <I18nProvider settings={user ?? getDeviceLocaleSettings()}>
        <ThemedNavigation>{children}</ThemedNavigation>
      </I18nProvider>
    </ThemeProvider>
  );
}

function ThemedNavigation({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  const navigationTheme = {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.separator,
      notification: colors.error,
    },
  };
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </NavigationThemeProvider>
  );
}
