import { type ReactElement, useRef, useState } from "react";
import { FlatList, RefreshControl, StyleSheet } from "react-native";

import { FieldScrollView } from "@/components/keyboard/keyboard-layout";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useTable, useTableSelector } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { listTaskComments } from "@/domain/comments/comments";
import type { Task, TaskComment } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { listVisibleSubtasks } from "@/domain/tasks/visible-tasks";
import { CommentInput } from "@/features/comments/CommentInput";
import { CommentListItem } from "@/features/comments/CommentListItem";
import { TaskTimeSection } from "@/features/diary/TaskTimeSection";
import { TaskFilesSection } from "@/features/files/TaskFilesSection";
import { useMarkMessagesRead } from "@/features/messages/use-mark-messages-read";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { SubtaskListItem } from "./SubtaskListItem";
import { SubtasksHeader } from "./SubtasksHeader";
import { TaskFieldsSection } from "./TaskFieldsSection";

type DetailItem =
  | { kind: "subtask"; id: string; subtask: Task }
  | { kind: "sections"; id: "sections" }
  | { kind: "comment"; id: string; comment: TaskComment };

type TaskDetailListProps = { task: Task; onClose: () => void };

/** One virtualized list, because neither the subtasks nor the comments are limited in number. */
export function TaskDetailList({ task, onClose }: TaskDetailListProps): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const pullToRefresh = usePullToRefresh();
  const comments = listTaskComments(useTable("comments"), task.id);
  const subtasks = useTableSelector(({ tasks }) => listVisibleSubtasks(tasks, userId, task.id));
  const [isAddingSubtask, setIsAddingSubtask] = useState(false);
  const listRef = useRef<FlatList<DetailItem>>(null);
  const shouldRevealEndRef = useRef(false);
  useMarkMessagesRead(task.id);

  const items: DetailItem[] = [
    ...subtasks.map((subtask): DetailItem => ({ kind: "subtask", id: subtask.id, subtask })),
    { kind: "sections", id: "sections" },
    ...comments.map((comment): DetailItem => ({ kind: "comment", id: comment.id, comment })),
  ];

  function renderItem({ item }: { item: DetailItem }): ReactElement {
    if (item.kind === "subtask") {
      return <SubtaskListItem subtask={item.subtask} />;
    }
    if (item.kind === "comment") {
      return <CommentListItem comment={item.comment} />;
    }
    return (
      <>
        <TaskFilesSection task={task} />
        <TaskTimeSection taskId={task.id} />
        {comments.length > 0 && <SectionHeader title={translate("taskDetail.comments.title")} />}
      </>
    );
  }

  function revealSentComment(_: number, contentHeight: number): void {
    if (shouldRevealEndRef.current) {
      listRef.current?.scrollToOffset({ offset: contentHeight });
    }
    shouldRevealEndRef.current = false;
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        windowSize={5}
        renderItem={renderItem}
        renderScrollComponent={(props) => <FieldScrollView {...props} />}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        ListHeaderComponent={
          <>
            <TaskFieldsSection task={task} onClose={onClose} />
            <SubtasksHeader
              subtasks={subtasks}
              onAdd={isTaskOwner(task, userId) ? () => setIsAddingSubtask(true) : undefined}
            />
          </>
        }
        onContentSizeChange={revealSentComment}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // On Android, clipping blurs an input in the header.
        removeClippedSubviews={false}
        contentContainerStyle={styles.content}
      />
      <CommentInput
        taskId={task.id}
        onSend={() => {
          shouldRevealEndRef.current = true;
        }}
      />
      <QuickAddSheet
        isOpen={isAddingSubtask}
        onClose={() => setIsAddingSubtask(false)}
        defaults={{ parentId: task.id }}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
