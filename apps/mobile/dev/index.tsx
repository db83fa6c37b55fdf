import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { Root } from "@/root";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

import { FakeBilling } from "./fake-billing";

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. `hostUri` is unset in a browser. */
function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${API_PORT}`;
}

const fakes = { billing: new FakeBilling() };
// For the JavaScript console, as in `fakes.billing.shouldFail = true`.
Object.assign(globalThis, { fakes });

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService: (api) => fakes.billing.createService(api),
};

registerRootComponent(() => <Root services={services} />);
