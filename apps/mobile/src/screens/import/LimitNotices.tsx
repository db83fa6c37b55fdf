import type { ReactElement } from "react";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useFormatters, useTranslate } from "@/i18n";

import type { ImportResult } from "./use-file-import";

/** Renders one notice for each limit of the user's plan that the import would exceed. */
export function LimitNotices({ result }: { result: ImportResult }): ReactElement {
  const translate = useTranslate();
  const { formatBytes, formatNumber } = useFormatters();
  const taskLimit = result.exceededOpenTaskLimit;

  return (
    <>
      {taskLimit && (
        <NoticeCard
          icon="sparkles-outline"
          title={translate("imports.limit.title")}
          message={translate("imports.limit.message", {
            limit: taskLimit.limit,
            total: formatNumber(taskLimit.currentCount + taskLimit.importedCount),
          })}
        />
      )}
      {result.exceededStorageLimits.map(({ name, limit, total }) => {
        const formatAmount = name === "rowLimit" ? formatNumber : formatBytes;
        return (
          <NoticeCard
            key={name}
            icon="cloud-outline"
            title={translate(`imports.storageLimits.${name}.title`)}
            message={translate(`imports.storageLimits.${name}.message`, {
              limit: formatAmount(limit),
              total: formatAmount(total),
            })}
          />
        );
      })}
    </>
  );
}
