import { useServices } from "@/services/provider";

import { useSystemSetting } from "./use-system-setting";

type ExactAlarmState = { isAllowed: boolean; openSettings: () => Promise<void> };

/** Returns null until the system has answered, and on a system that does not restrict alarms. */
export function useExactAlarms(): ExactAlarmState | null {
  const { exactAlarms } = useServices().push;
  const { data: isAllowed } = useSystemSetting(
    "exactAlarms",
    async () => exactAlarms?.isAllowed() ?? true,
  );
  return exactAlarms && isAllowed !== undefined
    ? { isAllowed, openSettings: exactAlarms.openSettings }
    : null;
}
