import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { useGetKeyLabels } from "@/components/keyboard/use-get-key-labels";
import type { IconName } from "@/components/primitives/Icon";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import { isTaskRunning } from "@/domain/planning/block-status";
import { useTaskCommands } from "@/features/task-menu/use-task-commands";
import { openTaskMenu, type TaskMenuRequest } from "@/features/tasks/task-menu-request";
import { useTranslate } from "@/i18n";
import { SHORTCUT_KEYS, type ShortcutName } from "@/platform/browser/shortcut-keys";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

/** Overlays the end of a row's title, so that showing it moves nothing. */
export function TaskHoverActions({ request }: { request: TaskMenuRequest }): ReactElement | null {
  const translate = useTranslate();
  const styles = useStyles();
  const task = useRow("tasks", request.taskId);
  const user = useCurrentUser();
  const { moveToTomorrow, toggleTimer } = useTaskCommands();
  if (!task) {
    return null;
  }

  const isRunning = isTaskRunning(task, user);
  return (
    // Keyboards and screen readers reach the same actions through the task menu.
    <View aria-hidden style={styles.anchor}>
      <View style={styles.toolbar}>
        {task.status !== "done" && (
          <>
            <HoverButton
              icon={isRunning ? "stop-outline" : "play-outline"}
              label={translate(isRunning ? "taskMenu.stopTimer" : "taskMenu.startTimer")}
              shortcut="timer"
              onPress={() => toggleTimer(task)}
            />
            <HoverButton
              icon="arrow-redo-outline"
              label={translate("web.shortcuts.tomorrow")}
              shortcut="tomorrow"
              onPress={() => moveToTomorrow([task.id], request.block)}
            />
          </>
        )}
        <HoverButton
          icon="ellipsis-horizontal"
          label={translate("web.shortcuts.menu")}
          shortcut="menu"
          onPress={() => openTaskMenu(request)}
        />
      </View>
    </View>
  );
}

type HoverButtonProps = {
  icon: IconName;
  label: string;
  shortcut: ShortcutName;
  onPress: () => void;
};

function HoverButton({ shortcut, ...buttonProps }: HoverButtonProps): ReactElement {
  const styles = useStyles();
  const getKeyLabels = useGetKeyLabels();
  const keyText = getKeyLabels(SHORTCUT_KEYS[shortcut][0]).join("+");
  return (
    // The button unmounts when the mouse leaves, so it must not take the focus. It would
    // also unmount if a move during a click reached the row, which takes that for a drag.
    <div
      title={`${buttonProps.label} (${keyText})`}
      onMouseDown={(event) => event.preventDefault()}
      onPointerMove={(event) => event.stopPropagation()}
    >
      <IconButton
        {...buttonProps}
        tabIndex={-1}
        color="textSecondary"
        size={sizes.iconMedium}
        style={styles.button}
      />
    </div>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { width: 0, justifyContent: "center" },
  toolbar: {
    position: "absolute",
    right: spacing.sm,
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  button: { width: sizes.chip, height: sizes.chip, borderRadius: 0 },
}));
