import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { useTranslate } from "@/i18n";

import { useExactAlarms } from "./use-exact-alarms";

/** Shows whether Android delivers reminders on time, and opens the system's switch for that. */
export function ExactAlarmRow(): ReactElement | null {
  const translate = useTranslate();
  const exactAlarms = useExactAlarms();
  if (!exactAlarms) {
    return null;
  }
  const { isAllowed, openSettings } = exactAlarms;
  return (
    <ListRow
      hasChevron
      icon={isAllowed ? "timer-outline" : "warning-outline"}
      iconColor={isAllowed ? undefined : "warning"}
      title={translate("reminders.exact.title")}
      subtitle={translate(isAllowed ? "reminders.exact.allowed" : "reminders.exact.denied")}
      onPress={openSettings}
    />
  );
}
