import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/data/account/account-context";
import type { FileVersion } from "@/domain/tables/rows";

/** Returns the local URI of `version`, which is downloaded if this device does not store it. */
export function usePreviewUri(version: FileVersion): UseQueryResult<string> {
  const { downloads } = useAccount();
  return useQuery({
    queryKey: ["preview", version.id],
    queryFn: () => downloads.getVersionUri(version),
    // The URI does not outlive the stored file, and must stay out of the persisted cache.
    gcTime: 0,
  });
}
