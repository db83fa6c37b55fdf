import { canScheduleExactAlarms, openSettings } from "react-native-permissions";

import type { ExactAlarms } from "./types";

/** expo-notifications falls back to an inexact alarm without reporting it. */
export const exactAlarms: ExactAlarms = {
  isAllowed: () => canScheduleExactAlarms(),
  openSettings: () => openSettings("alarms"),
};
