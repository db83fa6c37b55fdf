import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { SwipeActions } from "@/components/drag/SwipeActions";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useRow, useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { EMPTY_FILTER } from "@/domain/filters/filters";
import type { Context } from "@/domain/tables/rows";
import {
  areRowsEqual,
  DEFAULT_LIST_OPTIONS,
  listTaskRows,
  type TaskListRow,
} from "@/domain/task-list/list-rows";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useGetToggleAction } from "@/features/tasks/use-get-toggle-action";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { ContextHeader } from "./ContextHeader";

type ContextTaskListProps = { context: Context; onAddTask: () => void };

/** The tree of the open tasks in `context` and in the contexts inside it. */
export function ContextTaskList({ context, onAddTask }: ContextTaskListProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const rows = useContextRows(context.id);
  return (
    <ScreenFlatList
      {...LONG_LIST_PROPS}
      {...pullToRefresh}
      data={rows}
      keyExtractor={(row) => row.taskId}
      renderItem={({ item }) => <ContextTaskItem {...item} contextId={context.id} />}
      ListHeaderComponent={<ContextHeader context={context} />}
      ListEmptyComponent={
        <EmptyState
          icon="folder-open-outline"
          title={translate("contexts.noTasksTitle")}
          message={translate("contexts.noTasksMessage", { name: context.name })}
          action={{ label: translate("taskList.empty.add"), onPress: onAddTask }}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

function useContextRows(contextId: string): TaskListRow[] {
  const tasks = useTable("tasks");
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  const userId = useCurrentUser().id;
  const today = useToday();
  const recentlyCompletedIds = useRecentlyCompletedIds();
  const filter = useMemo(() => ({ ...EMPTY_FILTER, contextIds: [contextId] }), [contextId]);
  const rows = listTaskRows(
    { tasks, contexts, contacts },
    { ...DEFAULT_LIST_OPTIONS, userId, today, filter, collapsedIds: [], recentlyCompletedIds },
  );
  return useFrozenValue(rows, areRowsEqual);
}

const ContextTaskItem = memo(function ContextTaskItem({
  taskId,
  depth,
  isMatch,
  childState,
  contextId,
}: TaskListRow & { contextId: string }): ReactElement | null {
  const task = useRow("tasks", taskId);
  const getToggleAction = useGetToggleAction();
  if (!task) {
    return null;
  }
  return (
    <SwipeActions isEnabled rowId={taskId} leadingAction={getToggleAction(task)}>
      <TaskListItem
        taskId={taskId}
        depth={depth}
        isDimmed={!isMatch}
        isEmphasized={childState !== "none"}
        isContextHidden={task.contextId === contextId}
      />
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
});
