import { useServices } from "@/services/provider";

import { useAccount } from "./account-context";
import { FileClient } from "./file-client";

export function useFileClient(): FileClient {
  const { server } = useServices();
  const { session, engine } = useAccount();
  return new FileClient({
    serverUrl: server.url,
    token: session.token,
    // The sync then gets a 401 of its own, which ends the session.
    onUnauthorized: () => void engine.requestSync(),
  });
}
