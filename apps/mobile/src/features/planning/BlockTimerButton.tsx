import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { useCurrentUser } from "@/data/hooks/rows";
import { isTaskRunning } from "@/domain/planning/block-status";
import type { Task } from "@/domain/tables/rows";
import { useTimerActions } from "@/features/diary/use-timer-actions";
import { useTranslate } from "@/i18n";
import type { ThemeColor } from "@/theme";

type BlockTimerButtonProps = {
  task: Task;
  color?: ThemeColor;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

/** Starts the timer of a scheduled task, or stops it while it runs. */
export function BlockTimerButton({
  task,
  color = "primary",
  ...buttonProps
}: BlockTimerButtonProps): ReactElement {
  const translate = useTranslate();
  const { startTimer, stopTimer } = useTimerActions();
  const isRunning = isTaskRunning(task, useCurrentUser());
  return (
    <IconButton
      {...buttonProps}
      icon={isRunning ? "stop-circle" : "play-circle-outline"}
      label={translate(isRunning ? "schedule.stopTimer" : "schedule.startTimer", {
        title: task.title,
      })}
      color={color}
      onPress={() =>
        isRunning
          ? stopTimer()
          : startTimer(task.id, { undoMessage: translate("taskMenu.timerStarted") })
      }
    />
  );
}
