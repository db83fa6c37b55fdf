import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { defineBackgroundTasks } from "@/features/background/background-sync";
import { getApiUrl } from "@/platform/api-url";
import { backgroundTask } from "@/platform/background-task";
import { readShare } from "@/platform/incoming-share/read-share";
import { registerButtonTask } from "@/platform/notifications/button-task";
import { exactAlarms } from "@/platform/notifications/exact-alarms";
import { createTimerDisplay } from "@/platform/timer-display/timer-display";
import { createWidgetHost } from "@/platform/widgets/widget-host";
import { Root } from "@/root";
import { createBillingService } from "@/services/billing";
import { createPushService } from "@/services/push";
import { createServerConnection } from "@/services/server-connection";
import type { Services } from "@/services/types";

const services: Services = {
  server: createServerConnection(getApiUrl()),
  createBillingService,
  push: createPushService(exactAlarms),
  readShare,
  backgroundTask,
  registerButtonTask,
  widgets: createWidgetHost(),
  timerDisplay: createTimerDisplay(),
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  serviceWorkerUrl: "/service-worker.js",
};

defineBackgroundTasks(services);
registerRootComponent(() => <Root services={services} />);
