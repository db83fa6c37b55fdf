import { partition } from "es-toolkit";
import type { ReactElement } from "react";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";

import type { ImportChange } from "./import-changes";
import { ImportChangeList } from "./ImportChangeList";
import { LimitNotices } from "./LimitNotices";
import type { ImportResult } from "./use-file-import";
import { WarningList } from "./WarningList";

type ImportPreviewProps = { result: ImportResult; changes: ImportChange[] };

export function ImportPreview({ result, changes }: ImportPreviewProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { duplicateCount } = result;
  const [[peopleWarning], warnings] = partition(
    result.warnings,
    ({ code }) => code === "several_people",
  );
  const hasChanges = changes.length > 0;
  const heading = translate(hasChanges ? "imports.ready" : "imports.nothingNew");
  useAnnouncement(heading);

  return (
    <>
      <LimitNotices result={result} />
      {peopleWarning && (
        <NoticeCard
          icon="people-outline"
          title={translate("importWarnings.several_people.title")}
          message={translate("importWarnings.several_people.explanation")}
        >
          <Text variant="label" weight="semibold" numberOfLines={3}>
            {peopleWarning.items.map(({ name }) => name).join(", ")}
          </Text>
        </NoticeCard>
      )}
      <Card>
        <Text
          role="heading"
          aria-level={2}
          variant={hasChanges ? "label" : "row"}
          weight="semibold"
        >
          {heading}
        </Text>
        {hasChanges && <ImportChangeList changes={changes} />}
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
