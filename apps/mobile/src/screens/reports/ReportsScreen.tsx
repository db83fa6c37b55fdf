import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useToday } from "@/data/clock";
import { getWeekPeriod } from "@/domain/diary/report-period";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { PeriodReport } from "@/features/reports/PeriodReport";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { PeriodControls } from "./PeriodControls";
import { useShareReport } from "./use-share-report";

export function ReportsScreen({ initialDate }: { initialDate?: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const { firstDayOfWeek } = useLocaleSettings();
  const shareReport = useShareReport();
  const today = useToday();
  const [period, setPeriod] = useState(getWeekPeriod(initialDate ?? today, firstDayOfWeek));
  const { logged } = usePeriodTime(period.startDate, period.dayCount);

  return (
    <StackScreen
      title={translate("reports.title")}
      actions={
        <IconButton
          icon="share-outline"
          label={translate("reports.share")}
          disabled={logged.totalMinutes === 0}
          onPress={() => shareReport(period, logged)}
        />
      }
    >
      <PeriodReport
        period={period}
        header={<PeriodControls period={period} today={today} onChange={setPeriod} />}
      />
    </StackScreen>
  );
}
