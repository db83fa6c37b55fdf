import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/primitives/Avatar";
import type { Task } from "@/domain/tables/rows";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTeammates } from "@/features/team/use-teammates";
import { spacing } from "@/theme";

const AVATAR_SIZE = 28;

export const SubtaskListItem = memo(function SubtaskListItem({
  subtask,
}: {
  subtask: Task;
}): ReactElement {
  const assignee = useTeammates().find((teammate) => teammate.userId === subtask.assigneeId);
  const avatar = assignee && (
    <View style={styles.avatar}>
      <Avatar name={assignee.name} size={AVATAR_SIZE} />
    </View>
  );
  return <TaskListItem taskId={subtask.id} isNested trailing={avatar} />;
});

const styles = StyleSheet.create({
  avatar: { justifyContent: "center", paddingLeft: spacing.xs, paddingRight: spacing.screen },
});
