import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { ListRow } from "@/components/lists/ListRow";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useHeldValue } from "@/components/lists/row-hold";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { DockedPanel } from "@/components/overlays/DockedPanel";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { getFollowUpDate } from "@/domain/planning/working-hours";
import { listOpenDayTasks } from "@/domain/schedule/working-day";
import { PlanDaySheet } from "@/features/day-plan/PlanDaySheet";
import { useClosedDate } from "@/features/day-plan/use-closed-date";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useDayTasks } from "@/features/planning/use-day-tasks";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate, getWeekday } from "@/lib/time";
import { navigateBack } from "@/platform/navigation";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { DaySummaryCard } from "./DaySummaryCard";
import { HoursSection } from "./HoursSection";
import { LeftoverTaskItem } from "./LeftoverTaskItem";
import { NextDaySection } from "./NextDaySection";

export function CloseDayScreen(): ReactElement {
  const translate = useTranslate();
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  const pullToRefresh = usePullToRefresh();
  const { moveTasks } = useDayMoves();
  const today = useToday();
  const { sections, progress } = useDayTasks(today, today);
  const [, setClosedDate] = useClosedDate();
  const planSheet = useSheetValue<CalendarDate>();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);

  const leftoverIds = listOpenDayTasks(sections).map((task) => task.id);
  const listedIds = useHeldValue(leftoverIds);
  const nextDate = getFollowUpDate(useCurrentUser(), today);
  const planDate = planSheet.value ?? nextDate;
  const isTomorrow = nextDate === addDays(today, 1);
  const day = formatWeekday(getWeekday(nextDate));
  const moveAllAction = {
    label: translate(isTomorrow ? "closeDay.moveAll" : "closeDay.moveAllToDay", { day }),
    onPress: (): void => void moveTasks(leftoverIds, nextDate),
  };

  function closeDay(): void {
    setClosedDate(today);
    navigateBack();
  }

  const header = (
    <>
      <DaySummaryCard date={today} progress={progress} />
      <HoursSection date={today} />
      <SectionHeader
        title={translate("closeDay.leftOver")}
        action={leftoverIds.length > 0 ? moveAllAction : undefined}
      />
    </>
  );

  return (
    <StackScreen title={translate("closeDay.title")}>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={listedIds}
        keyExtractor={(taskId) => taskId}
        renderItem={({ item }) => (
          <LeftoverTaskItem taskId={item} today={today} nextDate={nextDate} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <ListRow
            icon="checkmark-done-outline"
            iconColor="primary"
            title={translate("closeDay.nothingLeft")}
          />
        }
        ListFooterComponent={<NextDaySection date={nextDate} today={today} />}
        contentContainerStyle={styles.content}
      />
      <DockedPanel style={styles.footer}>
        <Button
          variant="tinted"
          label={translate("common.done")}
          onPress={closeDay}
          style={styles.button}
        />
        <Button
          label={translate(isTomorrow ? "planDay.planTomorrow" : "closeDay.planDay", { day })}
          onPress={() => planSheet.openSheet(nextDate)}
          style={styles.button}
        />
      </DockedPanel>
      <PlanDaySheet
        {...planSheet.sheetProps}
        date={planDate}
        today={today}
        onSelectDate={planSheet.openSheet}
        onAddTask={() => setIsQuickAddOpen(true)}
      />
      <QuickAddSheet
        isOpen={isQuickAddOpen}
        onClose={() => setIsQuickAddOpen(false)}
        defaults={{ dueDate: planDate }}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding lets the last row scroll above the Undo toast.
  content: { paddingBottom: sizes.floatingButtonClearance },
  footer: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  button: { flexGrow: 1, flexShrink: 1 },
}));
