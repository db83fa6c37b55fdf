import type { ApiClient, ServerConnection } from "@/api/client";

import type { BillingService } from "./billing";
import type { PushService } from "./push";

/** What an entry point hands to the app. Development and tests pass stand-ins here. */
export type Services = {
  server: ServerConnection;
  /** `api` carries the signed-in user's token. */
  createBillingService: (api: ApiClient) => BillingService;
  push: PushService;
  /** The operator's privacy policy, which the stores require an app to link to. */
  privacyPolicyUrl?: string;
  /** The offline cache of the web version. The development server has none. */
  serviceWorkerUrl?: string;
};
