import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { isItemDone } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import type { Task } from "@/domain/tables/rows";
import { DayAgendaSheet } from "@/features/schedule/DayAgendaSheet";
import { openNewEvent } from "@/features/schedule/navigation";
import { AllDayRow } from "@/features/timeline/AllDayRow";
import { Timeline } from "@/features/timeline/Timeline";
import type { CalendarDate, TimeRange } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { SlotSheet } from "./SlotSheet";

type DayTimelineProps = {
  day: DaySchedule;
  unscheduledTasks: Task[];
  /** Adds the tasks that are due to the all-day row, for a layout without the list. */
  hasDueTasks: boolean;
  onTaskDrop: () => void;
};

export function DayTimeline({
  day,
  unscheduledTasks,
  hasDueTasks,
  onTaskDrop,
}: DayTimelineProps): ReactElement {
  const styles = useStyles();
  const slot = useSheetValue<TimeRange>();
  const agenda = useSheetValue<CalendarDate>();
  const allDayItems = day.allDayItems.filter(
    (item) => item.event ?? item.isFutureOccurrence ?? (hasDueTasks && !isItemDone(item)),
  );
  const days = useStableValue([{ ...day, allDayItems }], isEqual);

  return (
    <View style={styles.column}>
      <AllDayRow days={days} onShowDay={agenda.openSheet} style={styles.allDayRow} />
      <Timeline
        startDate={day.date}
        days={days}
        scrollResetKey={day.date}
        onPressSlot={unscheduledTasks.length > 0 ? slot.openSheet : openNewEvent}
        onTaskDrop={onTaskDrop}
      />
      {slot.value && <SlotSheet {...slot.sheetProps} range={slot.value} tasks={unscheduledTasks} />}
      {agenda.value && <DayAgendaSheet {...agenda.sheetProps} day={day} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  allDayRow: {
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
