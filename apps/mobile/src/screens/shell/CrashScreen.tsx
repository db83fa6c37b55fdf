import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { ErrorView } from "@/components/feedback/ErrorView";
import { useAuthStoreLoader } from "@/data/auth/AuthProvider";
import { getDeviceLocaleSettings, I18nProvider, useTranslate } from "@/i18n";
import { createThemedStyles, ThemeProvider } from "@/theme";

/** Replaces the root layout after a render error, so it mounts its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const loader = useAuthStoreLoader();
  // Retry must read the storage again: another tab or a background run may write it meanwhile.
  useEffect(() => loader.closeStore(), [loader]);

  return (
    <ThemeProvider preference="system">
      <I18nProvider settings={getDeviceLocaleSettings()}>
        <CrashMessage onRetry={retry} />
      </I18nProvider>
    </ThemeProvider>
  );
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorView message={translate("shell.crashMessage")} onRetry={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
