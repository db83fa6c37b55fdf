import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { addDays, type CalendarDate, getNextWeekStart } from "@/lib/time";
import { useIsNarrowWindow } from "@/theme/window-size";

import { MiniCalendar } from "./MiniCalendar";

type DatePickerSheetProps = SheetVisibilityProps & {
  title?: string;
  selectedDate: CalendarDate | null;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** If set, the sheet has a control that clears the selected date. */
  onClear?: () => void;
};

/** Closes itself after `onSelect` or `onClear`. */
export function DatePickerSheet({
  isOpen,
  onClose,
  title,
  selectedDate,
  today,
  onSelect,
  onClear,
}: DatePickerSheetProps): ReactElement {
  const translate = useTranslate();
  const { firstDayOfWeek } = useLocaleSettings();
  const isNarrowWindow = useIsNarrowWindow();
  const nextWeekStart = getNextWeekStart(today, firstDayOfWeek);
  const shortcuts = [
    { icon: "sunny-outline", label: translate("common.today"), date: today },
    { icon: "arrow-forward", label: translate("common.tomorrow"), date: addDays(today, 1) },
    { icon: "calendar-outline", label: translate("common.nextWeek"), date: nextWeekStart },
  ] as const;

  function selectDate(date: CalendarDate): void {
    onSelect(date);
    onClose();
  }

  function clearDate(): void {
    onClear?.();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? translate("common.chooseDate")}
      action={
        onClear && selectedDate
          ? { label: translate("common.noDate"), onPress: clearDate }
          : undefined
      }
    >
      <ChipRow>
        {shortcuts.map(({ icon, label, date }) => (
          <Chip
            key={label}
            icon={isNarrowWindow ? undefined : icon}
            label={label}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </ChipRow>
      <MiniCalendar
        hasFixedHeight
        selectedDate={selectedDate}
        today={today}
        onSelect={selectDate}
      />
    </Sheet>
  );
}
