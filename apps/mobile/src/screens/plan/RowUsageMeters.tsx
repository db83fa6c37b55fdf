import type { ReactElement } from "react";

import { UsageMeter } from "@/components/feedback/UsageMeter";
import { useFormatters, useTranslate } from "@/i18n";
import type { Plan } from "@/services/billing";

/** Ordinary use stays far below this, so most users never see these limits. */
const MIN_SHOWN_FRACTION = 0.25;

export function RowUsageMeters({ plan }: { plan: Plan }): ReactElement[] {
  const translate = useTranslate();
  const { formatBytes, formatNumber } = useFormatters();
  const meters = [
    {
      key: "textStorage",
      used: plan.textUsedBytes,
      limit: plan.textLimitBytes,
      formatAmount: formatBytes,
    },
    { key: "savedItems", used: plan.rowCount, limit: plan.rowLimit, formatAmount: formatNumber },
  ] as const;

  return meters
    .filter(({ used, limit }) => used / limit >= MIN_SHOWN_FRACTION)
    .map(({ key, used, limit, formatAmount }) => (
      <UsageMeter
        key={key}
        label={translate(`plan.${key}`)}
        value={translate("plan.usedOfLimit", {
          used: formatAmount(used),
          limit: formatAmount(limit),
        })}
        usedFraction={used / limit}
      />
    ));
}
