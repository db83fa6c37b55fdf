import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useRejectedChanges } from "@/data/hooks/sync";
import type { ScheduleItem } from "@/domain/schedule/items";
import { useDescribeRejection } from "@/features/errors/use-describe-rejection";
import { useRetryChanges } from "@/features/errors/use-retry-changes";
import { useTranslate } from "@/i18n";

import { findItemRejection } from "./item-rejection";

/** Returns Retry if the server rejected a change of `item`, which a block is too small to offer. */
export function useRetryMenuItem(item: ScheduleItem | null): MenuItem | undefined {
  const translate = useTranslate();
  const describeRejection = useDescribeRejection();
  const retryChanges = useRetryChanges();
  const rejectedChanges = useRejectedChanges();
  const rejectedChange = item && findItemRejection(rejectedChanges, item);
  if (!rejectedChange) {
    return undefined;
  }
  return {
    label: translate("common.retry"),
    subtitle: describeRejection(rejectedChange),
    icon: "alert-circle",
    iconColor: "error",
    onPress: () => retryChanges([rejectedChange.id]),
  };
}
