import "@expo/metro-runtime";

import { Root } from "@/root";
import { createPushService } from "@/services/push";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { FakeBilling } from "./fake-billing";
import { FakeDisplays } from "./fake-displays";
import { FakeExactAlarms } from "./fake-exact-alarms";
import { FakePush } from "./fake-push";
import { FakeShare } from "./fake-share";

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. `hostUri` is unset in a browser. */
function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${API_PORT}`;
}

const exactAlarms = Platform.OS === "android" ? new FakeExactAlarms() : undefined;
const fakes = {
  billing: new FakeBilling(),
  displays: new FakeDisplays(),
  exactAlarms,
  push: new FakePush(createPushService(exactAlarms)),
  share: new FakeShare(),
};
// For the JavaScript console, as in `fakes.billing.shouldFail = true`.
Object.assign(globalThis, { fakes });

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService: (api) => fakes.billing.createService(api),
  push: fakes.push.service,
  readShare: fakes.share.readShare,
  widgets: fakes.displays,
  timerDisplay: fakes.displays,
};

registerRootComponent(() => <Root services={services} />);
