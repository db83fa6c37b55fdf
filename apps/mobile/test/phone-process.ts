import { defineBackgroundTasks } from "@/features/background/background-sync";
import { backgroundTask } from "@/platform/background-task";
import { readShare } from "@/platform/incoming-share/read-share";
import { registerButtonTask } from "@/platform/notifications/button-task";
import { exactAlarms } from "@/platform/notifications/exact-alarms";
import { createTimerDisplay } from "@/platform/timer-display/timer-display";
import { createWidgetHost } from "@/platform/widgets/widget-host";
import { createPushService } from "@/services/push";

import { MemoryServer } from "./memory-server";
import { renderApp, runDelayedWork } from "./render-app";

/** Does what the release's entry module does, without rendering, as in a background launch. */
export function startProcess(server: MemoryServer) {
  const services = {
    server: server.connection,
    push: createPushService(exactAlarms),
    readShare,
    backgroundTask,
    registerButtonTask,
    widgets: createWidgetHost(),
    timerDisplay: createTimerDisplay(),
  };
  defineBackgroundTasks(services);
  return services;
}

/** Like `renderApp`, with the adapters that Expo Go lacks, and after their first update. */
export async function launchRelease(options: Parameters<typeof renderApp>[0] = {}) {
  const { route = "/more", isSignedIn, server: _, ...data } = options;
  const server = options.server ?? new MemoryServer(data);
  const app = await renderApp({ route, isSignedIn, server, services: startProcess(server) });
  await runDelayedWork();
  await runDelayedWork();
  return app;
}
