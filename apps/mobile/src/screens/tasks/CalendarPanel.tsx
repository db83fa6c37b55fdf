import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { getVisibleWeeks, MiniCalendar } from "@/components/dates/MiniCalendar";
import type { GridCell } from "@/components/drag/grid-geometry";
import { useDropGrid } from "@/components/drag/use-drop-grid";
import { DockedPanel } from "@/components/overlays/DockedPanel";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useSchedule } from "@/features/schedule/use-schedule";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate, DAYS_PER_WEEK } from "@/lib/time";
import { createThemedStyles, sizes, spacing } from "@/theme";

/** In a shorter window, a whole month would leave room for fewer than three tasks. */
const MIN_MONTH_WINDOW_HEIGHT = 760;
const SHORT_WINDOW_WEEK_COUNT = 2;

/** The lower half of the split layout. A task dropped on a day is scheduled there. */
export function CalendarPanel(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const { scheduleTask } = useDayMoves();
  const user = useCurrentUser();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const [tappedDate, setTappedDate] = useState<CalendarDate | null>(null);

  const isShortWindow = useWindowDimensions().height < MIN_MONTH_WINDOW_HEIGHT;
  const visibleWeekCount = isShortWindow ? SHORT_WINDOW_WEEK_COUNT : undefined;
  const { startDate, weekCount } = getVisibleWeeks(month, user.firstDayOfWeek, visibleWeekCount);
  const days = useSchedule(startDate, weekCount * DAYS_PER_WEEK);
  const busyDates = new Set(days.filter((day) => day.blocks.length > 0).map((day) => day.date));

  function getCellDate({ rowIndex, columnIndex }: GridCell): CalendarDate {
    return addDays(startDate, rowIndex * DAYS_PER_WEEK + columnIndex);
  }

  const { gridRef, hover } = useDropGrid({
    columnCount: DAYS_PER_WEEK,
    rowCount: weekCount,
    onDrop: ({ item, cell }) => scheduleTask(item.id, getCellDate(cell)),
  });

  return (
    <DockedPanel style={styles.panel}>
      <MiniCalendar
        gridRef={gridRef}
        today={today}
        selectedDate={today}
        month={month}
        visibleWeekCount={visibleWeekCount}
        onMonthChange={setMonth}
        markedDates={busyDates}
        highlightedDate={hover ? getCellDate(hover.cell) : tappedDate}
        onSelect={setTappedDate}
      />
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {translate("taskList.calendar.hint")}
      </Text>
      <TaskPickerSheet
        isOpen={tappedDate !== null}
        onClose={() => setTappedDate(null)}
        title={translate("taskList.calendar.scheduleOn", {
          date: formatDate(tappedDate ?? today, today),
        })}
        noneLabel={null}
        onSelect={(taskId) => taskId && tappedDate && scheduleTask(taskId, tappedDate)}
      />
    </DockedPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
  hint: { padding: spacing.sm },
}));
