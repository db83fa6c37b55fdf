import { router } from "expo-router";
import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { useTable } from "@/data/hooks/rows";
import { useTranslate } from "@/i18n";

/** Warns that the meetings of a shown subscription may be out of date. */
export function CalendarFailureChip(): ReactElement | null {
  const translate = useTranslate();
  const calendars = useTable("calendarSubscriptions").values();
  if (!calendars.some(({ errorCode, isHidden }) => errorCode && !isHidden)) {
    return null;
  }
  return (
    <Chip
      icon="warning-outline"
      iconColor="warning"
      label={translate("calendars.notUpdating")}
      onPress={() => router.navigate("/settings/calendars")}
    />
  );
}
