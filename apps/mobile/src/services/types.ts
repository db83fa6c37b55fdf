import type { ApiClient, ServerConnection } from "@/api/client";
import type { BackgroundTask } from "@/platform/background-task";
import type { ShareReader } from "@/platform/incoming-share/types";
import type { ButtonHandler } from "@/platform/notifications/responses";
import type { TimerDisplay } from "@/platform/timer-display/types";
import type { WidgetHost } from "@/platform/widgets/types";

import type { BillingService } from "./billing";
import type { PushService } from "./push";

/** The dependencies that an entry point injects. Development and tests pass stand-ins here. */
export type Services = {
  server: ServerConnection;
  /** `api` carries the signed-in user's token. */
  createBillingService: (api: ApiClient) => BillingService;
  push: PushService;
  readShare: ShareReader;
  backgroundTask?: BackgroundTask;
  /** Makes the buttons of notifications work without opening the app. */
  registerButtonTask?: (handler: ButtonHandler) => void;
  widgets?: WidgetHost;
  timerDisplay?: TimerDisplay;
  /** The operator's privacy policy, which the stores require an app to link to. */
  privacyPolicyUrl?: string;
  /** The offline cache of the web version. The development server has none. */
  serviceWorkerUrl?: string;
};
