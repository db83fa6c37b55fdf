import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import type { IconName } from "@/components/primitives/Icon";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { EMPTY_FILTER, isFilterActive } from "@/domain/filters/filters";
import { listVisibleNodes } from "@/domain/tasks/visible-tasks";
import { GTD_LIST_ICONS } from "@/features/tasks/gtd-list-icons";
import { useTranslate } from "@/i18n";

import type { TaskListSettings } from "./use-task-list-settings";

const ICONS = {
  ...GTD_LIST_ICONS,
  all: "list-outline",
  open: "checkmark-done-outline",
  done: "checkmark-circle-outline",
  filtered: "funnel-outline",
} satisfies Record<string, IconName>;

type EmptyReason = keyof typeof ICONS;

function getEmptyReason({ filter, options }: TaskListSettings, hasTasks: boolean): EmptyReason {
  if (isFilterActive(filter)) {
    return "filtered";
  }
  if (options.gtdList) {
    return options.gtdList;
  }
  return options.status === "open" && !hasTasks ? "all" : options.status;
}

type TasksEmptyStateProps = { settings: TaskListSettings; onAddTask: () => void };

export function TasksEmptyState({ settings, onAddTask }: TasksEmptyStateProps): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const hasTasks = useTableSelector(({ tasks }) => listVisibleNodes(tasks, userId).length > 0);
  const reason = getEmptyReason(settings, hasTasks);

  let action = { label: translate("taskList.empty.add"), onPress: onAddTask };
  if (reason === "filtered") {
    action = {
      label: translate("taskList.empty.clearFilters"),
      onPress: () => settings.setFilter(EMPTY_FILTER),
    };
  } else if (reason === "done" || reason === "waiting") {
    action = {
      label: translate("taskList.empty.showOpen"),
      onPress: settings.showOpenTasks,
    };
  }
  const importAction = {
    label: translate("transfer.importAction"),
    onPress: () => router.navigate("/import"),
  };

  return (
    <EmptyState
      icon={ICONS[reason]}
      title={translate(`taskList.empty.${reason}.title`)}
      message={translate(`taskList.empty.${reason}.message`)}
      action={action}
      secondaryAction={reason === "all" ? importAction : undefined}
    />
  );
}
