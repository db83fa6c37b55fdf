import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useSheetValue } from "@/components/ui/use-sheet-value";
import type { Task } from "@/domain/rows";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { AllDayRow } from "@/features/schedule/AllDayRow";
import { DayAgendaSheet } from "@/features/schedule/DayAgendaSheet";
import { openNewEvent } from "@/features/schedule/navigation";
import { Timeline } from "@/features/schedule/Timeline";
import type { TimeRange } from "@/lib/time";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { SlotSheet } from "./SlotSheet";

type DayTimelineProps = { day: DaySchedule; unscheduledTasks: Task[]; onTaskDrop: () => void };

export function DayTimeline({ day, unscheduledTasks, onTaskDrop }: DayTimelineProps): ReactElement {
  const styles = useStyles();
  const slot = useSheetValue<TimeRange>();
  const [isAgendaOpen, setIsAgendaOpen] = useState(false);
  // Tasks that are due are already in the list beside the timeline.
  const allDayEvents = day.allDayItems.filter((item) => item.event);

  return (
    <View style={styles.column}>
      <AllDayRow
        days={[{ date: day.date, allDayItems: allDayEvents }]}
        onShowDay={() => setIsAgendaOpen(true)}
        style={styles.allDayRow}
      />
      <Timeline
        startDate={day.date}
        days={[day]}
        scrollResetKey={day.date}
        onPressSlot={unscheduledTasks.length > 0 ? slot.openSheet : openNewEvent}
        onTaskDrop={onTaskDrop}
      />
      {slot.value && <SlotSheet {...slot.sheetProps} range={slot.value} tasks={unscheduledTasks} />}
      <DayAgendaSheet isOpen={isAgendaOpen} onClose={() => setIsAgendaOpen(false)} day={day} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  allDayRow: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
