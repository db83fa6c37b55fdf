import type { ReactElement } from "react";

import { ProgressCard } from "@/components/feedback/ProgressCard";
import { Text } from "@/components/primitives/Text";
import { TransferProgressCard } from "@/features/files/TransferProgressCard";
import { useFormatters, useTranslate } from "@/i18n";
import type { TransferProgress } from "@/platform/files/types";

import type { Restore } from "./run-restore";

type ImportProgressProps = { uploadProgress: TransferProgress | null; restore: Restore | null };

export function ImportProgress({ uploadProgress, restore }: ImportProgressProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes, formatNumber } = useFormatters();

  if (!restore) {
    return (
      <TransferProgressCard title={translate("imports.importing")} progress={uploadProgress} />
    );
  }
  const { status, completedCount, totalCount } = restore;
  const step = status === "copying_files" || status === "writing_rows" ? status : "reading";
  const formatCount = step === "copying_files" ? formatBytes : formatNumber;
  const amounts = totalCount > 0 && {
    caption: translate("transfer.bytesOfTotal", {
      transferred: formatCount(completedCount),
      total: formatCount(totalCount),
    }),
    progress: completedCount / totalCount,
  };

  return (
    <>
      <ProgressCard title={translate(`imports.restoreSteps.${step}`)} {...amounts} />
      <Text variant="label" color="textSecondary" align="center">
        {translate("imports.restoreContinues")}
      </Text>
    </>
  );
}
