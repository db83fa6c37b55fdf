import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AnimatedRows } from "@/components/lists/AnimatedRows";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/primitives/Text";
import { useRow, useTableSelector } from "@/data/hooks/rows";
import { linkFile, listLinkedTaskIds } from "@/domain/files/links";
import { useRunAction } from "@/features/actions/use-run-action";
import { UnlinkButton } from "@/features/files/UnlinkButton";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type LinkedTasksProps = { fileId: string; isOwner: boolean };

export function LinkedTasks({ fileId, isOwner }: LinkedTasksProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const taskIds = useTableSelector((tables) => listLinkedTaskIds(tables, fileId));
  const [isPicking, setIsPicking] = useState(false);
  const linkAction = { label: translate("files.linkTask"), onPress: () => setIsPicking(true) };

  async function linkTask(taskId: string | null): Promise<void> {
    if (taskId) {
      await runAction((context) => linkFile(context, { fileId, taskId }));
    }
  }

  return (
    <>
      <SectionHeader
        title={translate("files.linkedTasks")}
        action={isOwner ? linkAction : undefined}
      />
      <AnimatedRows
        rows={taskIds}
        getKey={(taskId) => taskId}
        renderRow={(taskId) => <LinkedTask fileId={fileId} taskId={taskId} isOwner={isOwner} />}
      />
      {taskIds.length === 0 && (
        <Text color="textSecondary" style={styles.hint}>
          {translate("files.noLinkedTasks")}
        </Text>
      )}
      <TaskPickerSheet
        // Like a parent, a linked task must be the user's own.
        isParentPicker
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={linkAction.label}
        noneLabel={null}
        onSelect={linkTask}
      />
    </>
  );
}

function LinkedTask({
  fileId,
  taskId,
  isOwner,
}: LinkedTasksProps & { taskId: string }): ReactElement {
  const task = useRow("tasks", taskId);
  const parent = useRow("tasks", task?.parentId);
  return (
    <TaskListItem
      taskId={taskId}
      caption={
        parent && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {parent.title}
          </Text>
        )
      }
      trailing={
        isOwner && (
          <View style={styles.unlink}>
            <UnlinkButton fileId={fileId} taskId={taskId} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen },
  unlink: { alignSelf: "center", paddingRight: spacing.sm },
});
