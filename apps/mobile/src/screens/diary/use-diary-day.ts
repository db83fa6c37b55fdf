import { isEqual } from "es-toolkit";

import { useNowMs } from "@/data/hooks/clock";
import { useTable } from "@/data/hooks/rows";
import { getDiaryDay } from "@/domain/diary/day";
import { type DayLine, listDayLines } from "@/domain/diary/day-lines";
import type { ScheduleItem } from "@/domain/schedule/items";
import { listUnloggedItems } from "@/domain/schedule/planned-time";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useLocaleSettings } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";

type DiaryDayRows = ReturnType<typeof getDiaryDay> & {
  lines: readonly DayLine[];
  unloggedItems: readonly ScheduleItem[];
};

/** The result keeps its identity through clock ticks and through edits on other dates. */
export function useDiaryDay(date: CalendarDate): DiaryDayRows {
  const { timeZone } = useLocaleSettings();
  const day = getDiaryDay(useTable("diaryEntries"), date, timeZone);
  const { planned } = usePeriodTime(date, 1);
  const unloggedItems = listUnloggedItems(planned.items, day.entries, useNowMs());
  const lines = listDayLines(day.entries, useTable("tasks"));
  return useStableValue({ ...day, lines, unloggedItems }, isEqual);
}
