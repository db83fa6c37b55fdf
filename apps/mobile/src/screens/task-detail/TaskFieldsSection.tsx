import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "@/data/hooks/rows";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { AssignmentCard } from "@/features/assignment/AssignmentCard";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { TaskSeriesSection } from "@/features/recurrence/TaskSeriesSection";
import { NotesConflicts } from "@/features/sync/NotesConflicts";
import { spacing } from "@/theme";

import { TaskAncestors } from "./TaskAncestors";
import { TaskAttributes } from "./TaskAttributes";
import { TaskNotes } from "./TaskNotes";
import { TaskTitle } from "./TaskTitle";

type TaskFieldsSectionProps = { task: Task; onClose: () => void };

/** The task's own fields. For an assignee, all but its progress are read-only. */
export function TaskFieldsSection({ task, onClose }: TaskFieldsSectionProps): ReactElement {
  const isOwner = isTaskOwner(task, useCurrentUser().id);
  return (
    <>
      <RejectionNotice table="tasks" rowId={task.id} />
      <View style={styles.fields}>
        <TaskAncestors taskId={task.id} />
        <TaskTitle task={task} isEditable={isOwner} />
      </View>
      <AssignmentCard task={task} onDeclined={onClose} />
      <View style={styles.fields}>
        <TaskNotes task={task} isEditable={isOwner} />
      </View>
      <NotesConflicts table="tasks" row={task} />
      <TaskAttributes task={task} isOwner={isOwner} />
      <TaskSeriesSection task={task} />
    </>
  );
}

const styles = StyleSheet.create({ fields: { paddingHorizontal: spacing.screen } });
