import type { ReactElement } from "react";

import { ProgressCard } from "@/components/feedback/ProgressCard";
import { useFormatters, useTranslate } from "@/i18n";
import type { TransferProgress } from "@/platform/files/types";

type TransferProgressCardProps = {
  title: string;
  /** If the total is unknown, the card renders a spinner instead of the progress bar. */
  progress: TransferProgress | null;
  onCancel?: () => void;
};

export function TransferProgressCard({
  title,
  progress,
  onCancel,
}: TransferProgressCardProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();

  function describeProgress({ transferredBytes, totalBytes }: TransferProgress): string {
    const transferred = formatBytes(transferredBytes);
    return totalBytes
      ? translate("transfer.bytesOfTotal", { transferred, total: formatBytes(totalBytes) })
      : transferred;
  }

  return (
    <ProgressCard
      title={title}
      caption={progress ? describeProgress(progress) : undefined}
      progress={progress?.totalBytes ? progress.transferredBytes / progress.totalBytes : undefined}
      onCancel={onCancel}
    />
  );
}
