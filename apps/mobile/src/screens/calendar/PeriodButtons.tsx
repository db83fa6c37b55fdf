import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useTranslate } from "@/i18n";
import { useIsWideWindow } from "@/theme/window-size";

import type { CalendarView } from "./calendar-period";

type PeriodButtonsProps = {
  view: CalendarView;
  onMove: (periodCount: number) => void;
  onJumpToToday: () => void;
};

const LABEL_KEYS = {
  threeDays: { previous: "calendar.previousDays", next: "calendar.nextDays" },
  week: { previous: "common.previousWeek", next: "common.nextWeek" },
  month: { previous: "common.previousMonth", next: "common.nextMonth" },
} as const;

/** A phone swipes between periods, so only a wide window has the two arrows. */
export function PeriodButtons({ view, onMove, onJumpToToday }: PeriodButtonsProps): ReactElement {
  const translate = useTranslate();
  const hasArrows = useIsWideWindow();
  const { previous, next } = LABEL_KEYS[view];
  return (
    <>
      {hasArrows && (
        <IconButton icon="chevron-back" label={translate(previous)} onPress={() => onMove(-1)} />
      )}
      <IconButton
        icon="today-outline"
        label={translate("calendar.goToToday")}
        onPress={onJumpToToday}
      />
      {hasArrows && (
        <IconButton icon="chevron-forward" label={translate(next)} onPress={() => onMove(1)} />
      )}
    </>
  );
}
