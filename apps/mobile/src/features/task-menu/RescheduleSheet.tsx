import { type ReactElement, useState } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useToday } from "@/data/hooks/clock";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { DayChoices } from "./DayChoices";

type RescheduleSheetProps = SheetVisibilityProps & { taskIds: readonly string[] };

/** Moves all of `taskIds` to one day. */
export function RescheduleSheet({ taskIds, isOpen, onClose }: RescheduleSheetProps): ReactElement {
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { moveTasks } = useDayMoves();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: CalendarDate): void {
    onClose();
    void moveTasks(taskIds, date);
  }

  function openPicker(): void {
    onClose();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={translate("taskMenu.rescheduleTitle", { count: taskIds.length })}
      >
        <DayChoices
          todayChoice={{
            icon: "sunny-outline",
            label: translate("common.today"),
            detail: formatDate(today),
            onPress: () => selectDate(today),
          }}
          onSelect={selectDate}
          onPickDate={openPicker}
        />
      </Sheet>
      <DatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedDate={null}
        today={today}
        onSelect={selectDate}
      />
    </>
  );
}
