import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { findTimerTitle } from "@/domain/diary/timer";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";
import { MS_PER_SECOND } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import { formatElapsedTime } from "./format-elapsed-time";
import { useTimerActions } from "./use-timer-actions";

const STOP_ICON_SIZE = 32;

/** Shows the running timer; nothing while none runs. */
export function TimerBar(): ReactElement | null {
  const { timerTaskId, timerStartedAt } = useCurrentUser();
  return timerStartedAt ? (
    <RunningTimer taskId={timerTaskId} startMs={Date.parse(timerStartedAt)} />
  ) : null;
}

function RunningTimer({
  taskId,
  startMs,
}: {
  taskId: string | null;
  startMs: number;
}): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const openTask = useOpenTask();
  const { stopTimer } = useTimerActions();
  const task = useTableSelector((tables) => findActiveTask(tables.tasks, taskId));
  const user = useCurrentUser();
  const title = useTableSelector((tables) => findTimerTitle({ tables, user }));

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={translate("diary.timer.running", { title: title ?? translate("diary.noTask") })}
        onPress={() => (task ? openTask(task.id) : router.navigate("/diary"))}
        style={styles.task}
      >
        <Icon name="stopwatch-outline" size={sizes.iconMedium} color="onPrimary" />
        <Text weight="semibold" color="onPrimary" numberOfLines={1} style={styles.title}>
          {title ?? translate("diary.timer.title")}
        </Text>
      </Touchable>
      <ElapsedTime startMs={startMs} />
      <Touchable
        aria-label={translate("diary.timer.stop")}
        onPress={stopTimer}
        style={styles.stopButton}
      >
        <Icon name="stop-circle" size={STOP_ICON_SIZE} color="onPrimary" />
      </Touchable>
    </View>
  );
}

/** A separate component, so that only this text renders every second. */
function ElapsedTime({ startMs }: { startMs: number }): ReactElement {
  const nowMs = useNowMs(MS_PER_SECOND);
  return (
    <Text role="timer" color="onPrimary" isTabular>
      {formatElapsedTime(nowMs - startMs)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    margin: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  task: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    outlineColor: colors.onPrimary,
  },
  title: { flex: 1 },
  stopButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    outlineColor: colors.onPrimary,
  },
}));
