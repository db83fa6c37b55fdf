import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { Root } from "@/root";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. `hostUri` is unset in a browser. */
function getApiUrl(): string {
  const bundlerHost = Constants.expoConfig?.hostUri ?? window.location.host;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${API_PORT}`;
}

const services: Services = {
  server: createServerConnection(getApiUrl()),
};

registerRootComponent(() => <Root services={services} />);
