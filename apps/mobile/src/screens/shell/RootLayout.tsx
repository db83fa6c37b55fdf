import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Stack, usePathname } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { KeyboardProvider } from "@/components/keyboard/keyboard-layout";
import { OverlayProvider } from "@/components/layout/OverlayProvider";
import { AuthProvider } from "@/data/auth/AuthProvider";
import { useAuthState, useIsSignedIn } from "@/data/auth/hooks";
import { createQueryClient } from "@/data/cache/query-client";
import { useSignedOutDisplays } from "@/features/background/use-signed-out-displays";
import { WebShell } from "@/screens/web-shell/WebShell";

import { AppearanceProvider } from "./AppearanceProvider";
import { RedirectAfterSignIn } from "./RedirectAfterSignIn";

export function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  // The icon font loads while the stored session opens.
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AuthProvider>
            <AppearanceProvider>
              <OverlayProvider>
                {/* It renders first, to read the address before RootStack replaces it with Sign in. */}
                <RedirectAfterSignIn />
                <WebShell>{(isFontLoaded || fontError) && <RootStack />}</WebShell>
              </OverlayProvider>
            </AppearanceProvider>
          </AuthProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { hasSignedIn } = useAuthState();
  const [launchPathname] = useState(usePathname());
  // A link to any other screen comes from an account, so it leads directly to Sign in.
  const hasWelcome = !hasSignedIn && ["/", "/welcome"].includes(launchPathname);
  useSignedOutDisplays();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={hasWelcome}>
        <Stack.Screen name="(auth)/welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/sign-up" />
        <Stack.Screen name="(auth)/forgot-password" />
      </Stack.Protected>
      {/* These routes only open a sheet over the screen under them. */}
      {["add", "share", "timer"].map((name) => (
        <Stack.Screen key={name} name={name} options={{ animation: "none" }} />
      ))}
    </Stack>
  );
}
