import type { ReactElement } from "react";

import { sumMinutesByDay } from "@/domain/diary/period";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { useLocaleSettings } from "@/i18n";
import { listDates } from "@/lib/time";

import { DayChart } from "./DayChart";

type PeriodChartProps = {
  period: ReportPeriod;
  logged: LoggedPeriod;
  plannedMinutesByDay?: readonly number[];
};

export function PeriodChart({
  period: { startDate, dayCount },
  logged,
  plannedMinutesByDay = [],
}: PeriodChartProps): ReactElement {
  const { timeZone } = useLocaleSettings();
  const loggedMinutesByDay = sumMinutesByDay(logged.intervals, startDate, dayCount, timeZone);
  const days = listDates(startDate, dayCount).map((date, index) => ({
    date,
    loggedMinutes: loggedMinutesByDay[index] ?? 0,
    plannedMinutes: plannedMinutesByDay[index] ?? 0,
  }));
  return <DayChart days={days} />;
}
