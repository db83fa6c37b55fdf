import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { ReportParams } from "@/features/reports/report-params";
import { ReportsScreen } from "@/screens/reports/ReportsScreen";

export default function ReportsRoute(): ReactElement {
  return <ReportsScreen params={useLocalSearchParams<ReportParams>()} />;
}
