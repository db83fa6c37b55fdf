import { isEqual } from "es-toolkit";

import { useNowMs } from "@/data/clock";
import { useTable } from "@/data/store/hooks";
import { getDiaryDay } from "@/domain/diary/day";
import { listUnloggedItems } from "@/domain/diary/planned-time";
import type { ScheduleItem } from "@/domain/schedule/items";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useLocaleSettings } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";

type DiaryDayRows = ReturnType<typeof getDiaryDay> & { unloggedItems: readonly ScheduleItem[] };

/** The result keeps its identity through clock ticks and through edits on other dates. */
export function useDiaryDay(date: CalendarDate): DiaryDayRows {
  const { timeZone } = useLocaleSettings();
  const day = getDiaryDay(useTable("diaryEntries"), date, timeZone);
  const { planned } = usePeriodTime(date, 1);
  const unloggedItems = listUnloggedItems(planned.items, day.entries, useNowMs());
  return useStableValue({ ...day, unloggedItems }, isEqual);
}
