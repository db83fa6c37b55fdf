import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { getApiUrl } from "@/lib/api-url";
import { Root } from "@/root";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

const services: Services = {
  server: createServerConnection(getApiUrl()),
};

registerRootComponent(() => <Root services={services} />);
