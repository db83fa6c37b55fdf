import { partition } from "es-toolkit";
import { type ReactElement, useRef, useState } from "react";
import { type FlatList, RefreshControl, StyleSheet, View } from "react-native";

import { FieldScrollView } from "@/components/keyboard/keyboard-layout";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { RowSeparator } from "@/components/lists/RowSeparator";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useTable, useTableSelector } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { listThread } from "@/domain/comments/comments";
import type { Task, TaskComment } from "@/domain/tables/rows";
import { listChecklistTasks } from "@/domain/task-detail/checklist";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { useCommentReveal } from "@/features/comments/comment-reveal";
import { CommentInput } from "@/features/comments/CommentInput";
import { CommentListItem } from "@/features/comments/CommentListItem";
import { TaskTimeSection } from "@/features/diary/TaskTimeSection";
import { TaskFilesSection } from "@/features/files/TaskFilesSection";
import { useMarkMessagesRead } from "@/features/messages/use-mark-messages-read";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { AddSubtaskRow } from "./AddSubtaskRow";
import { DoneSubtasksRow } from "./DoneSubtasksRow";
import { SubtaskListItem } from "./SubtaskListItem";
import { TaskFieldsSection } from "./TaskFieldsSection";

type DetailItem =
  | { kind: "subtask" | "addSubtask" | "doneSubtasks" | "sections"; id: string }
  | { kind: "comment"; id: string; comment: TaskComment };

function buildSubtaskItem({ id }: Task): DetailItem {
  return { kind: "subtask", id };
}

type TaskDetailListProps = { task: Task; onClose: () => void };

/** One virtualized list, because neither the subtasks nor the comments are limited in number. */
export function TaskDetailList({ task, onClose }: TaskDetailListProps): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const pullToRefresh = usePullToRefresh();
  const comments = listThread(useTable("comments"), task.id);
  const subtasks = useTableSelector(({ tasks }) => listChecklistTasks(tasks, userId, task.id));
  const [doneSubtasks, openSubtasks] = partition(
    useFrozenValue(subtasks),
    ({ status }) => status === "done",
  );
  const [isDoneExpanded, setIsDoneExpanded] = useState(false);
  const listRef = useRef<FlatList<DetailItem>>(null);
  useMarkMessagesRead(task.id);

  const items: DetailItem[] = [
    ...openSubtasks.map(buildSubtaskItem),
    { kind: "addSubtask", id: "addSubtask" },
    { kind: "doneSubtasks", id: "doneSubtasks" },
    ...(isDoneExpanded ? doneSubtasks.map(buildSubtaskItem) : []),
    { kind: "sections", id: "sections" },
    ...comments.map((comment): DetailItem => ({ kind: "comment", id: comment.id, comment })),
  ];
  const revealProps = useCommentReveal(listRef, items);

  function renderItem({ item }: { item: DetailItem }): ReactElement | null {
    switch (item.kind) {
      case "subtask":
        return <SubtaskListItem taskId={item.id} rootId={task.id} />;
      case "addSubtask":
        return isTaskOwner(task, userId) ? <AddSubtaskRow parentId={task.id} /> : null;
      case "doneSubtasks":
        return doneSubtasks.length === 0 ? null : (
          <DoneSubtasksRow
            count={doneSubtasks.length}
            isExpanded={isDoneExpanded}
            onToggle={() => setIsDoneExpanded(!isDoneExpanded)}
          />
        );
      case "comment":
        return <CommentListItem comment={item.comment} />;
      case "sections":
        return (
          <>
            <TaskFilesSection task={task} />
            <TaskTimeSection taskId={task.id} />
            {comments.length > 0 && (
              <SectionHeader title={translate("taskDetail.comments.title")} />
            )}
          </>
        );
    }
  }

  return (
    <>
      <ScreenFlatList
        ref={listRef}
        data={items}
        windowSize={5}
        renderItem={renderItem}
        renderScrollComponent={(props) => <FieldScrollView {...props} />}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        ListHeaderComponent={
          <View>
            <TaskFieldsSection task={task} onClose={onClose} />
            <RowSeparator />
          </View>
        }
        {...revealProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // On Android, clipping blurs an input in the header.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
      />
      <CommentInput taskId={task.id} />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
