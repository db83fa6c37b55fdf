import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AuthLoaderProvider } from "@/data/auth/AuthProvider";
import { ServicesContext } from "@/services/provider";
import type { Services } from "@/services/types";

// RootLayout hides the splash screen once the stored session is open.
void preventAutoHideAsync();

const routes = require.context("./app");

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <AuthLoaderProvider>
        <ExpoRoot context={routes} />
      </AuthLoaderProvider>
    </ServicesContext>
  );
}
