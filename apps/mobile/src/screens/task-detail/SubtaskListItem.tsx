import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RemovableRow } from "@/components/lists/RemovableRow";
import { Avatar } from "@/components/primitives/Avatar";
import { useRow } from "@/data/hooks/rows";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTeammates } from "@/features/team/use-teammates";
import { spacing } from "@/theme";

type SubtaskListItemProps = {
  taskId: string;
  /** The task whose detail is shown. A subtask of any other task names its parent. */
  rootId: string;
};

const AVATAR_SIZE = 28;

export const SubtaskListItem = memo(function SubtaskListItem({
  taskId,
  rootId,
}: SubtaskListItemProps): ReactElement {
  const task = useRow("tasks", taskId);
  const assignee = useTeammates().find((teammate) => teammate.userId === task?.assigneeId);
  const avatar = assignee && (
    <View style={styles.avatar}>
      <Avatar name={assignee.name} size={AVATAR_SIZE} />
    </View>
  );
  return (
    <RemovableRow rowId={taskId}>
      <TaskListItem
        taskId={taskId}
        isNested
        showParent={task?.parentId !== rootId}
        trailing={avatar}
      />
    </RemovableRow>
  );
});

const styles = StyleSheet.create({
  avatar: { justifyContent: "center", paddingLeft: spacing.xs, paddingRight: spacing.screen },
});
