import { useCurrentUser } from "@/data/hooks/rows";
import type { UploadFailure } from "@/data/uploads/pending-upload";
import { useDescribeErrorCode } from "@/features/errors/use-describe-error";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that formats the reason for a failed upload, including any limit. */
export function useDescribeUploadFailure(): (failure: UploadFailure) => string {
  const translate = useTranslate();
  const describeErrorCode = useDescribeErrorCode();
  const { formatBytes } = useFormatters();
  const { maxFileBytes, storageLimitBytes } = useCurrentUser();

  return function describeUploadFailure(failure) {
    switch (failure) {
      case "file_too_large":
      case "request_too_large":
        return translate("uploads.failures.tooLarge", { limit: formatBytes(maxFileBytes) });
      case "storage_quota_exceeded":
        return translate("uploads.failures.overQuota", { limit: formatBytes(storageLimitBytes) });
      case "not_found":
        return translate("uploads.failures.fileDeleted");
      case "content_missing":
        return translate("uploads.failures.contentMissing");
      case "database_restored":
        return translate("restore.uploadNotice");
      default:
        return describeErrorCode(failure);
    }
  };
}
