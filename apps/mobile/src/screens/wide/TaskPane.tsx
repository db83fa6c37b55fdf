import { type ReactElement, useLayoutEffect } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/buttons/IconButton";
import { KeyboardAvoidingView } from "@/components/keyboard/keyboard-layout";
import { closeTaskPane, markPaneTask } from "@/features/navigation/task-pane";
import { useTranslate } from "@/i18n";
import { useDismissKey } from "@/platform/keyboard/use-dismiss-key";
import { TaskDetail } from "@/screens/task-detail/TaskDetail";
import { TaskMenu } from "@/screens/task-detail/TaskMenu";
import { createThemedStyles, sizes, spacing } from "@/theme";

type TaskPaneProps = { taskId: string; style: StyleProp<ViewStyle> };

export function TaskPane({ taskId, style }: TaskPaneProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  useDismissKey(closeTaskPane);
  useLayoutEffect(() => markPaneTask(taskId), [taskId]);

  return (
    <View
      role="complementary"
      aria-label={translate("web.taskPane")}
      style={[styles.pane, { paddingTop: top, paddingRight: right, paddingBottom: bottom }, style]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View style={styles.header}>
          <TaskMenu taskId={taskId} onClose={closeTaskPane} />
          <IconButton icon="close" label={translate("web.closeTaskPane")} onPress={closeTaskPane} />
        </View>
        <TaskDetail taskId={taskId} onClose={closeTaskPane} />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.separator,
    backgroundColor: colors.background,
  },
  content: { flex: 1 },
  header: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
}));
