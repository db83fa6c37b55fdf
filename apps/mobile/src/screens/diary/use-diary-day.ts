import { isEqual } from "es-toolkit";

import { useFrozenValue } from "@/components/lists/list-freeze";
import { getDiaryDay } from "@/domain/diary/day";
import { type DayLine, listDayLines } from "@/domain/diary/day-lines";
import { partitionUnloggedItems, type UnloggedItems } from "@/domain/planning/unlogged-items";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useLocaleSettings } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

type DiaryDayRows = ReturnType<typeof getDiaryDay> & {
  lines: readonly DayLine[];
  unloggedItems: UnloggedItems;
};

/** The result keeps its identity through clock ticks and through edits on other dates. */
export function useDiaryDay(date: CalendarDate): DiaryDayRows {
  const { timeZone } = useLocaleSettings();
  const input = usePlanningInput();
  const day = getDiaryDay(input.tables.diaryEntries, date, timeZone);
  const { planned } = usePeriodTime(date, 1);
  const unloggedItems = partitionUnloggedItems(input, planned.items, day.entries);
  const lines = listDayLines(day.entries, input.tables.tasks);
  return useFrozenValue({ ...day, lines, unloggedItems }, isEqual);
}
