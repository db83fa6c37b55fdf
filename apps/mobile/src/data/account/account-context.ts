import { createContext } from "react";

import { useRequiredContext } from "@/lib/use-required-context";

import type { Account } from "./account";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}
