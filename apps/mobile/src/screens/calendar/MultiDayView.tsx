import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { DayCell } from "@/components/dates/DayCell";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import type { ItemFilter } from "@/domain/filters/filters";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { DayAgendaSheet } from "@/features/schedule/DayAgendaSheet";
import { openNewEvent } from "@/features/schedule/navigation";
import { GUTTER_WIDTH } from "@/features/time-grid/timeline-metrics";
import { AllDayRow } from "@/features/timeline/AllDayRow";
import { Timeline } from "@/features/timeline/Timeline";
import type { CalendarDate } from "@/lib/time";
import { createThemedStyles, sizes, spacing } from "@/theme";

type MultiDayViewProps = {
  startDate: CalendarDate;
  days: readonly DaySchedule[];
  today: CalendarDate;
  filter: ItemFilter;
  scrollResetKey: number;
};

/** Compared by value, because an edit to any task or event rebuilds `days`. */
export const MultiDayView = memo(function MultiDayView({
  startDate,
  days,
  today,
  filter,
  scrollResetKey,
}: MultiDayViewProps): ReactElement {
  const styles = useStyles();
  const agenda = useSheetValue<CalendarDate>();
  const agendaDay = days.find((day) => day.date === agenda.value);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.dates}>
          {days.map(({ date }, dayIndex) => (
            <DayCell
              key={dayIndex}
              date={date}
              hasWeekday
              isSelected={date === today}
              isToday={date === today}
              onSelect={agenda.openSheet}
            />
          ))}
        </View>
        <AllDayRow days={days} onShowDay={agenda.openSheet} style={styles.allDayRow} />
      </View>
      <Timeline
        startDate={startDate}
        days={days}
        scrollResetKey={scrollResetKey}
        onPressSlot={(range) => openNewEvent(range, filter)}
      />
      {agendaDay && <DayAgendaSheet {...agenda.sheetProps} day={agendaDay} filter={filter} />}
    </>
  );
}, isEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingTop: spacing.xs,
    paddingLeft: GUTTER_WIDTH,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  dates: { flexDirection: "row" },
  allDayRow: { paddingBottom: spacing.xs },
}));
