import type { ReactElement } from "react";

import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { Icon } from "@/components/primitives/Icon";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import type { Task } from "@/domain/tables/rows";
import { createTasks } from "@/domain/tasks/create";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { getTaskTree, listOpenNodes } from "@/domain/tasks/task-tree";
import { filterVisibleNodes } from "@/domain/tasks/visible-tasks";
import { findParent, type TreeNode } from "@/domain/tree/tree";
import { collectAncestors } from "@/domain/tree/tree-ancestors";
import { searchTree } from "@/domain/tree/tree-search";
import { useTranslate } from "@/i18n";
import { getPriorityColor, useTheme } from "@/theme";

import { PickerList } from "./PickerList";

type TaskPickerSheetProps = PickerSheetProps<string | null> & {
  title: string;
  /** null marks the "none" row; undefined marks nothing. */
  selectedId?: string | null;
  /** null omits the "none" row. */
  noneLabel?: string | null;
  /** These tasks and their descendants are not offered. */
  excludedRootIds?: readonly string[];
  /** Offers only the user's own tasks, since no other task can be a parent. */
  isParentPicker?: boolean;
  /** Lists only the matching tasks. Their ancestors may not match, so the list is flat. */
  isOffered?: (task: Task) => boolean;
  /** Tasks completed from this instant on are listed with the open ones. */
  completedSince?: string;
};

export function TaskPickerSheet(props: TaskPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} layout="list">
      <TaskOptions {...props} />
    </Sheet>
  );
}

function TaskOptions(props: TaskPickerSheetProps): ReactElement {
  const { selectedId, noneLabel, excludedRootIds, isParentPicker, isOffered, completedSince } =
    props;
  const translate = useTranslate();
  const { colors } = useTheme();
  const userId = useCurrentUser().id;
  const tasks = useTable("tasks");
  const tree = getTaskTree(tasks);
  const tasksWithOpenSubtask = collectAncestors(tree, listOpenNodes(tasks));
  const defaultNoneLabel = translate(isParentPicker ? "pickers.parent.none" : "pickers.task.none");

  function isSelectable(task: Task): boolean {
    return (!isParentPicker || isTaskOwner(task, userId)) && (isOffered?.(task) ?? true);
  }

  function isSubtreeDone(task: Task): boolean {
    if (task.status !== "done" || task.id === selectedId) {
      return false;
    }
    if (completedSince && task.completedAt && task.completedAt >= completedSince) {
      return false;
    }
    return !tasksWithOpenSubtask.has(task);
  }

  /** Done tasks outnumber open ones, so they are listed only for a non-empty `query`. */
  function listNodes(query: string): TreeNode<Task>[] {
    const nodes = searchTree(tree, { query, excludedRootIds, getName: (task) => task.title });
    return filterVisibleNodes(nodes, userId).filter(
      ({ row }) => isSelectable(row) && (query !== "" || !isSubtreeDone(row)),
    );
  }

  return (
    <PickerList
      listItems={listNodes}
      getName={({ row }) => row.title}
      getOption={({ row, depth }) => ({
        id: row.id,
        depth,
        parentName: findParent(tree, row.id)?.title,
        leading:
          row.status === "done" ? (
            <Icon name="checkmark-circle" color="primary" />
          ) : (
            <Icon name="ellipse-outline" color={getPriorityColor(colors, row.priority)} />
          ),
      })}
      isFlat={isOffered !== undefined}
      selectedId={selectedId}
      noneLabel={noneLabel === undefined ? defaultNoneLabel : noneLabel}
      emptyMessage={translate("pickers.task.empty")}
      maxNameLength={MAX_TASK_TITLE_LENGTH}
      createItem={(context, title) => createTasks(context, [{ title }])}
      onSelect={createSelectHandler(props)}
    />
  );
}
