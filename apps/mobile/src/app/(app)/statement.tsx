import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import type { ReportParams } from "@/features/reports/report-params";
import { StatementScreen } from "@/screens/statement/StatementScreen";

export default function StatementRoute(): ReactElement {
  return <StatementScreen params={useLocalSearchParams<ReportParams>()} />;
}
