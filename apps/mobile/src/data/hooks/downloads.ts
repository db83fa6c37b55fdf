import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/data/account/account-context";

/** Returns the ids of the file versions that open without a connection. */
export function useStoredVersionIds(): string[] {
  const { downloads } = useAccount();
  useEffect(() => void downloads.reloadVersionIds().catch(noop), [downloads]);
  return useStore(downloads.state, (state) => state.versionIds);
}
