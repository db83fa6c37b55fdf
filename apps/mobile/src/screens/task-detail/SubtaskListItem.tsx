import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RemovableRow } from "@/components/lists/RemovableRow";
import { Avatar } from "@/components/primitives/Avatar";
import { useRow } from "@/data/hooks/rows";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTeammates } from "@/features/team/use-teammates";
import { spacing } from "@/theme";

const AVATAR_SIZE = 28;

export const SubtaskListItem = memo(function SubtaskListItem({
  taskId,
}: {
  taskId: string;
}): ReactElement {
  const assigneeId = useRow("tasks", taskId)?.assigneeId;
  const assignee = useTeammates().find((teammate) => teammate.userId === assigneeId);
  const avatar = assignee && (
    <View style={styles.avatar}>
      <Avatar name={assignee.name} size={AVATAR_SIZE} />
    </View>
  );
  return (
    <RemovableRow rowId={taskId}>
      <TaskListItem taskId={taskId} isNested trailing={avatar} />
    </RemovableRow>
  );
});

const styles = StyleSheet.create({
  avatar: { justifyContent: "center", paddingLeft: spacing.xs, paddingRight: spacing.screen },
});
