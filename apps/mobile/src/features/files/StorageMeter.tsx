import type { ReactElement } from "react";

import { UsageMeter } from "@/components/feedback/UsageMeter";
import { useFormatters, useTranslate } from "@/i18n";

type StorageMeterProps = { usedBytes: number; limitBytes: number };

export function StorageMeter({ usedBytes, limitBytes }: StorageMeterProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();

  return (
    <UsageMeter
      label={translate("plan.fileStorage")}
      value={translate("plan.usedOfLimit", {
        used: formatBytes(usedBytes),
        limit: formatBytes(limitBytes),
      })}
      usedFraction={usedBytes / limitBytes}
    />
  );
}
