import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { runBackgroundSync } from "@/features/notifications/background-sync";
import { getApiUrl } from "@/platform/api-url";
import { defineBackgroundTask } from "@/platform/notifications/background-task";
import { Root } from "@/root";
import { createBillingService } from "@/services/billing";
import { createPushService } from "@/services/push";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService,
  push: createPushService(),
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  serviceWorkerUrl: "/service-worker.js",
};

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => <Root services={services} />);
