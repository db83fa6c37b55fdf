import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { freezeRow } from "@/components/lists/list-freeze";
import { Card } from "@/components/primitives/Card";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useCurrentUser, useRejection } from "@/data/hooks/rows";
import { listDecisions, type ReviewDecision, type ReviewList } from "@/domain/review/weekly-review";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { TaskMetadata } from "@/features/tasks/TaskMetadata";
import { TaskToggle } from "@/features/tasks/TaskToggle";
import { useSubtaskProgress } from "@/features/tasks/use-subtask-progress";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useTranslate } from "@/i18n";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/theme";

import { DECISION_ICONS } from "./review-steps";

type ReviewTaskCardProps = {
  list: ReviewList;
  task: Task;
  onDecide: (taskIds: string[], decision: ReviewDecision) => void;
  onChooseContext: (taskId: string) => void;
  onAddSubtask: (taskId: string) => void;
};

export const ReviewTaskCard = memo(function ReviewTaskCard({
  list,
  task,
  onDecide,
  onChooseContext,
  onAddSubtask,
}: ReviewTaskCardProps): ReactElement {
  const translate = useTranslate();
  const progress = useSubtaskProgress(task.id);
  const styles = useStyles();
  const openTask = useOpenTask();
  const { deleteTasks } = useTaskActions();
  const userId = useCurrentUser().id;
  const rejectedChange = useRejection("tasks", task.id);

  function removeCard(action: () => unknown): void {
    if (freezeRow(task.id, "remove")) {
      action();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.task}>
        <TaskToggle task={task} progress={progress} />
        <Touchable onPress={() => openTask(task.id)} style={styles.texts}>
          <Text variant="row" numberOfLines={3}>
            {task.title}
          </Text>
          <TaskMetadata task={task} showParent isWrapping />
          {rejectedChange && <RejectionReason change={rejectedChange} />}
        </Touchable>
        {isTaskOwner(task, userId) && (
          <IconButton
            icon="trash-outline"
            label={`${translate("common.delete")}: ${task.title}`}
            color="textSecondary"
            size={sizes.iconMedium}
            onPress={() => removeCard(() => deleteTasks([task.id]))}
          />
        )}
      </View>
      <View style={styles.decisions}>
        {list === "projects" && (
          <DecisionButton
            icon="add-circle-outline"
            label={translate("review.addNextAction")}
            taskTitle={task.title}
            onPress={() => onAddSubtask(task.id)}
          />
        )}
        {listDecisions(list, task, userId).map((decision) => (
          <DecisionButton
            key={decision}
            icon={DECISION_ICONS[decision]}
            label={translate(`review.decisions.${decision}`)}
            taskTitle={task.title}
            onPress={() => removeCard(() => onDecide([task.id], decision))}
          />
        ))}
        {list === "inbox" && (
          <DecisionButton
            icon="folder-outline"
            label={translate("pickers.context.title")}
            taskTitle={task.title}
            onPress={() => onChooseContext(task.id)}
          />
        )}
      </View>
    </Card>
  );
});

type DecisionButtonProps = {
  icon: IconName;
  label: string;
  taskTitle: string;
  onPress: () => void;
};

function DecisionButton({ icon, label, taskTitle, onPress }: DecisionButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${taskTitle}`}
      feedback="highlight"
      onPress={onPress}
      style={styles.decision}
    >
      <Icon name={icon} size={sizes.iconMedium} color="primary" />
      <Text
        variant="caption"
        weight="medium"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 0,
    padding: 0,
    marginBottom: spacing.md,
    marginHorizontal: spacing.screen,
    overflow: "hidden",
  },
  task: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  texts: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  decisions: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  decision: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.row,
    padding: spacing.xs,
  },
}));
