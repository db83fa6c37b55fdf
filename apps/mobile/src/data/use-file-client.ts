import { useAccount } from "./account-context";
import type { FileClient } from "./file-client";

export function useFileClient(): FileClient {
  return useAccount().fileClient;
}
