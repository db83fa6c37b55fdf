import { type ReactElement, useRef, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { DragProvider } from "@/components/drag/DragProvider";
import { HiddenDuringDrag } from "@/components/drag/HiddenDuringDrag";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { TabScreen } from "@/components/layout/TabScreen";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { getFilterDefaults } from "@/domain/filters/filters";
import type { TaskListRow } from "@/domain/task-list/list-rows";
import { useOpenTaskCount } from "@/features/actions/open-task-count";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";
import { addDays } from "@/lib/time";

import { CalendarPanel } from "./CalendarPanel";
import { HeaderActions } from "./HeaderActions";
import { ListMenuButton } from "./ListMenuButton";
import { ListTabs } from "./ListTabs";
import { MoveMenu } from "./MoveMenu";
import { SelectionBar } from "./SelectionBar";
import { TaskFilterBar } from "./TaskFilterBar";
import { TaskList } from "./TaskList";
import { TasksEmptyState } from "./TasksEmptyState";
import { UpcomingTab } from "./UpcomingTab";
import { useListShortcuts } from "./use-list-shortcuts";
import { useMoveTasks } from "./use-move-tasks";
import { useSelection } from "./use-selection";
import { useTaskListRows } from "./use-task-list-rows";
import { useTaskListSettings } from "./use-task-list-settings";

export function TasksScreen(): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const settings = useTaskListSettings();
  const rows = useTaskListRows(settings);
  const moveTasks = useMoveTasks(settings);
  const openCountText = useOpenCountText();
  const isUpcoming = settings.tab === "upcoming";
  const [upcomingIds, setUpcomingIds] = useState<string[]>([]);
  const listedIds = isUpcoming ? upcomingIds : rows.map(({ taskId }) => taskId);
  const selection = useSelection(listedIds, settings.tab);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const moveMenu = useSheetValue<string>();
  const listRef = useRef<FlatList<TaskListRow>>(null);
  useListShortcuts({ rows, listedIds, settings, selection, onMove: moveTasks });

  const { selectedIds, setSelectedIds, toggleSelected } = selection;
  const { tab, options, updateOptions, filter } = settings;
  const hasCalendar = isCalendarOpen && !isUpcoming;
  // A new list starts at the top and mounts one viewport of rows, not all rows of the previous
  // list.
  const listKey = JSON.stringify([options, filter]);
  const endSelection = (): void => setSelectedIds(null);

  /** A new task is prepended, open and not waiting, so the list settings change to include it. */
  function openQuickAdd(): void {
    const listName = options.gtdList ?? options.status;
    if (listName === "done" || listName === "waiting") {
      settings.showOpenTasks();
    }
    listRef.current?.scrollToOffset({ offset: 0 });
    setIsQuickAddOpen(true);
  }

  function selectAll(): void {
    setSelectedIds(
      isUpcoming ? upcomingIds : rows.filter((row) => row.isMatch).map((row) => row.taskId),
    );
  }

  const actions = selectedIds ? (
    <>
      <Button
        variant="plain"
        size="small"
        label={translate("taskList.selection.selectAll")}
        onPress={selectAll}
      />
      <IconButton icon="close" label={translate("taskList.selection.end")} onPress={endSelection} />
    </>
  ) : (
    <HeaderActions
      hasViews={!isUpcoming}
      view={options.view}
      onViewChange={(view) => updateOptions({ view })}
      isCalendarOpen={isCalendarOpen}
      onToggleCalendar={() => setIsCalendarOpen(!isCalendarOpen)}
    />
  );

  return (
    <DragProvider>
      <TabScreen
        title={translate("taskList.title")}
        subtitle={
          selectedIds
            ? translate("taskList.selection.count", { count: selectedIds.size })
            : openCountText
        }
        actions={actions}
      >
        <ListTabs selectedTab={tab} filter={filter} onSelect={settings.selectTab} />
        <TaskFilterBar
          settings={settings}
          trailing={
            <ListMenuButton settings={settings} onStartSelection={() => setSelectedIds([])} />
          }
        />
        <View style={styles.list}>
          {isUpcoming ? (
            <UpcomingTab
              filter={filter}
              selectedIds={selectedIds}
              onToggleSelected={toggleSelected}
              onTaskIdsChange={setUpcomingIds}
            />
          ) : (
            <TaskList
              key={listKey}
              ref={listRef}
              rows={rows}
              view={options.view}
              selectedIds={selectedIds}
              isCalendarOpen={isCalendarOpen}
              emptyState={<TasksEmptyState settings={settings} onAddTask={openQuickAdd} />}
              onMove={moveTasks}
              onToggleCollapsed={settings.toggleCollapsed}
              onToggleSelected={toggleSelected}
              onOpenMoveMenu={moveMenu.openSheet}
            />
          )}
        </View>
        {selectedIds && (
          <SelectionBar selectedIds={selectedIds} onMove={moveTasks} onEnd={endSelection} />
        )}
        {!selectedIds && hasCalendar && <CalendarPanel />}
        {!selectedIds && !hasCalendar && (
          <HiddenDuringDrag>
            <FloatingButton label={translate("taskList.addTask")} onPress={openQuickAdd} />
          </HiddenDuringDrag>
        )}
        {moveMenu.value !== null && (
          <MoveMenu
            {...moveMenu.sheetProps}
            taskId={moveMenu.value}
            rows={rows}
            onMove={moveTasks}
          />
        )}
        <QuickAddSheet
          isOpen={isQuickAddOpen}
          onClose={() => setIsQuickAddOpen(false)}
          defaults={{
            ...getFilterDefaults(filter),
            isSomeday: tab === "someday",
            ...(isUpcoming && { dueDate: addDays(today, 1) }),
          }}
        />
      </TabScreen>
    </DragProvider>
  );
}

function useOpenCountText(): string {
  const translate = useTranslate();
  const { openTaskLimit: limit } = useCurrentUser();
  const openCount = useOpenTaskCount();
  return limit === null
    ? translate("taskList.openCount", { count: openCount })
    : translate("taskList.openCountWithLimit", { openCount, limit });
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
