import type { ReactElement } from "react";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";

import { ImportCountList } from "./ImportCountList";
import type { ImportResult } from "./use-file-import";
import { WarningList } from "./WarningList";

type ImportPreviewProps = { result: ImportResult; hasNewItems: boolean };

export function ImportPreview({ result, hasNewItems }: ImportPreviewProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { counts, duplicateCount, warnings, exceededOpenTaskLimit } = result;
  const heading = translate(hasNewItems ? "imports.willAdd" : "imports.nothingNew");
  useAnnouncement(heading);

  return (
    <>
      {exceededOpenTaskLimit && (
        <NoticeCard
          icon="sparkles-outline"
          title={translate("imports.limit.title")}
          message={translate("imports.limit.message", {
            limit: exceededOpenTaskLimit.limit,
            total: formatNumber(
              exceededOpenTaskLimit.currentCount + exceededOpenTaskLimit.importedCount,
            ),
          })}
        />
      )}
      <Card isTinted={hasNewItems}>
        <Text
          role="heading"
          aria-level={2}
          variant={hasNewItems ? "label" : "row"}
          weight="semibold"
        >
          {heading}
        </Text>
        {hasNewItems && <ImportCountList counts={counts} />}
        {duplicateCount > 0 && (
          <Text variant="label" color="textSecondary">
            {translate("imports.duplicates", {
              count: duplicateCount,
              number: formatNumber(duplicateCount),
            })}
          </Text>
        )}
      </Card>
      {warnings.length > 0 && <WarningList warnings={warnings} />}
    </>
  );
}
