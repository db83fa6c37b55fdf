import { type ReactElement, useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";

import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { Text } from "@/components/primitives/Text";
import { useTableSelector } from "@/data/hooks/rows";
import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import type { Task } from "@/domain/tables/rows";
import { getSubtaskCounts, getTaskTree } from "@/domain/tasks/task-tree";
import { TaskToggle } from "@/features/tasks/TaskToggle";
import { useSubtaskProgress } from "@/features/tasks/use-subtask-progress";
import { useTranslate } from "@/i18n";
import { createThemedStyles, MAX_LARGE_TITLE_LENGTH, sizes, spacing, typography } from "@/theme";

import { LengthLimitNotice } from "./LengthLimitNotice";
import { TaskSummary } from "./TaskSummary";
import { useAutosavedText } from "./use-autosaved-text";
import { useEditTask } from "./use-edit-task";

const CHECKBOX_SIZE = 26;

export function TaskTitle({ task, isEditable }: { task: Task; isEditable: boolean }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { fontScale } = useWindowDimensions();
  const progress = useSubtaskProgress(task.id);
  const editTask = useEditTask(task.id);
  const subtaskCounts = useTableSelector(({ tasks }) =>
    getSubtaskCounts(getTaskTree(tasks), task.id),
  );
  const [isFocused, setIsFocused] = useState(false);
  const input = useAutosavedText(task.title, async (text) => {
    const title = text.replace(/\s*\n\s*/g, " ").trim();
    // A blank title is not saved; the last saved title is restored on blur.
    return title === "" || editTask({ title });
  });
  const isDone = task.status === "done";
  const isLong = input.value.length > MAX_LARGE_TITLE_LENGTH;
  const titleStyle = [styles.title, isLong && styles.longTitle, isDone && styles.doneTitle];
  // Keeps the checkbox centered on the title's first line when the text is enlarged.
  const { lineHeight } = isLong ? typography.headline : typography.title;
  const checkboxOffset = (lineHeight * (fontScale - 1)) / 2;

  return (
    <View style={styles.row}>
      <TaskToggle
        task={task}
        size={CHECKBOX_SIZE}
        progress={progress}
        style={{ marginTop: checkboxOffset }}
      />
      <View style={styles.field}>
        {isEditable ? (
          <GrowingTextInput
            {...input}
            label={translate("taskDetail.title")}
            placeholder={translate("taskDetail.title")}
            maxLength={MAX_TASK_TITLE_LENGTH}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              void input.onBlur();
            }}
            onSubmit={() => Keyboard.dismiss()}
            style={titleStyle}
          />
        ) : (
          <Text role="heading" selectable style={titleStyle}>
            {task.title}
          </Text>
        )}
        {isFocused && input.value.length >= MAX_TASK_TITLE_LENGTH && (
          <LengthLimitNotice maxLength={MAX_TASK_TITLE_LENGTH} />
        )}
        <TaskSummary task={task} subtaskCounts={subtaskCounts} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The checkbox's touch target extends into the screen margin, so its circle aligns with the text.
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginLeft: (CHECKBOX_SIZE - sizes.touchTarget) / 2,
    gap: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  field: { flex: 1 },
  title: { ...typography.title, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
  longTitle: {
    ...typography.headline,
    letterSpacing: 0,
    paddingTop: (sizes.touchTarget - typography.headline.lineHeight) / 2,
  },
  doneTitle: { color: colors.textSecondary },
}));
