import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseDateParam } from "@/lib/route-params";
import { ReportsScreen } from "@/screens/reports/ReportsScreen";

export default function ReportsRoute(): ReactElement {
  const { date, contactId } = useLocalSearchParams<{ date?: string; contactId?: string }>();
  return <ReportsScreen initialDate={parseDateParam(date)} contactId={contactId} />;
}
