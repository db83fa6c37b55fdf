import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { getApiUrl } from "@/lib/api-url";
import { Root } from "@/root";
import { createBillingService } from "@/services/billing";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService,
};

registerRootComponent(() => <Root services={services} />);
