import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CalendarSettingsScreen } from "@/screens/calendars/CalendarSettingsScreen";

export default function CalendarSettingsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CalendarSettingsScreen calendarId={id} />;
}
