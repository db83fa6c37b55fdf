import "@expo/metro-runtime";

import { runBackgroundSync } from "@/features/notifications/background-sync";
import { defineBackgroundTask } from "@/platform/notifications/background-task";
import { Root } from "@/root";
import { createPushService } from "@/services/push";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { FakeBilling } from "./fake-billing";
import { FakePush } from "./fake-push";

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. `hostUri` is unset in a browser. */
function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${API_PORT}`;
}

const fakes = { billing: new FakeBilling(), push: new FakePush(createPushService()) };
// For the JavaScript console, as in `fakes.billing.shouldFail = true`.
Object.assign(globalThis, { fakes });

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService: (api) => fakes.billing.createService(api),
  push: fakes.push.service,
};

defineBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => <Root services={services} />);
