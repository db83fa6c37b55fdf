import type { ReactNode } from "react";

import { useSyncStatus } from "@/data/hooks/sync";

type HistoryGateProps = { fallback: ReactNode; children: ReactNode };

/** Shows `fallback` until the history is read, so that `children` show no partial list or total. */
export function HistoryGate({ fallback, children }: HistoryGateProps): ReactNode {
  return useSyncStatus("isLoadingHistory") ? fallback : children;
}
