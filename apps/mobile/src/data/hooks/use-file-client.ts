import { useAccount } from "@/data/account/account-context";
import type { FileClient } from "@/data/transfers/file-client";

export function useFileClient(): FileClient {
  return useAccount().fileClient;
}
