import type { ReactElement } from "react";

import { MenuSheet } from "@/components/overlays/MenuSheet";
import type { PickerSheetProps } from "@/components/overlays/picker-sheet";
import { getDayLoad } from "@/domain/planning/day-load";
import { hasBlockOnPlanDate, type UnplannedTask } from "@/domain/planning/day-plan";
import { useDescribeFreeTime } from "@/features/planning/use-describe-free-time";
import { useFormatDayName } from "@/features/planning/use-format-day-name";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useSchedule } from "@/features/schedule/use-schedule";
import { useTranslate } from "@/i18n";
import { addDays, type CalendarDate, DAYS_PER_WEEK } from "@/lib/time";

type MoveDateMenuProps = PickerSheetProps<CalendarDate | null> & {
  unplanned: UnplannedTask;
  planDate: CalendarDate;
  today: CalendarDate;
};

/** Offers each day of the week after `planDate`, with its free time. */
export function MoveDateMenu({
  unplanned,
  planDate,
  today,
  onSelect,
  ...sheetProps
}: MoveDateMenuProps): ReactElement {
  const translate = useTranslate();
  const formatDayName = useFormatDayName();
  const describeFreeTime = useDescribeFreeTime();
  const input = usePlanningInput();
  const days = useSchedule(addDays(planDate, 1), DAYS_PER_WEEK);

  const dayItems = days.map((day) => ({
    label: formatDayName(day.date, today),
    value: describeFreeTime(getDayLoad(input, day)),
    isSelected: day.date === unplanned.moveDate,
    onPress: () => onSelect(day.date),
  }));
  const keepItem = {
    label: translate(hasBlockOnPlanDate(unplanned) ? "planDay.unschedule" : "planDay.keep"),
    isSelected: unplanned.moveDate === null,
    onPress: (): void => onSelect(null),
  };
  return <MenuSheet {...sheetProps} title={unplanned.task.title} items={[...dayItems, keepItem]} />;
}
