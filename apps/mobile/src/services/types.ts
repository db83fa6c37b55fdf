import type { ServerConnection } from "@/api/client";

/** What an entry point hands to the app. Development and tests pass stand-ins here. */
export type Services = {
  server: ServerConnection;
};
