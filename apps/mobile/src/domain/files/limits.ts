import type { User } from "@/domain/tables/rows";

type ExceededLimit = "file_too_large" | "storage_quota_exceeded";

/** Returns the limit of `user` that `sizeBytes` more would exceed, or null if they fit. */
export function findExceededLimit(
  user: Pick<User, "maxFileBytes" | "storageLimitBytes">,
  { sizeBytes, usedBytes }: { sizeBytes: number; usedBytes: number },
): ExceededLimit | null {
  if (sizeBytes > user.maxFileBytes) {
    return "file_too_large";
  }
  return usedBytes + sizeBytes > user.storageLimitBytes ? "storage_quota_exceeded" : null;
}
