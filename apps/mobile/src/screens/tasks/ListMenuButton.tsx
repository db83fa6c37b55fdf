import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { MenuButton } from "@/components/overlays/MenuButton";
import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useGetTables } from "@/data/hooks/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { useTranslate } from "@/i18n";
import { useIsNarrowWindow } from "@/theme/window-size";

import type { TaskListSettings } from "./use-task-list-settings";

type ListMenuButtonProps = { settings: TaskListSettings; onStartSelection: () => void };

export function ListMenuButton({ settings, onStartSelection }: ListMenuButtonProps): ReactElement {
  const translate = useTranslate();
  const getTables = useGetTables();
  const isNarrowWindow = useIsNarrowWindow();

  function collapseAll(): void {
    const parents = getTaskTree(getTables().tasks).nodes.filter((node) => node.descendantCount > 0);
    settings.setCollapsedIds(parents.map((node) => node.row.id));
  }

  const isTree = settings.tab !== "upcoming" && settings.options.view === "tree";
  const items = compact<MenuItem | false>([
    isNarrowWindow && {
      label: translate("common.search"),
      icon: "search-outline",
      onPress: () => router.navigate("/search"),
    },
    {
      label: translate("taskList.selection.start"),
      icon: "checkbox-outline",
      onPress: onStartSelection,
    },
    isTree && {
      label: translate("taskList.expandAll"),
      icon: "chevron-expand-outline",
      onPress: () => settings.setCollapsedIds([]),
    },
    isTree && {
      label: translate("taskList.collapseAll"),
      icon: "chevron-collapse-outline",
      onPress: collapseAll,
    },
    {
      label: translate("trash.title"),
      icon: "trash-outline",
      onPress: () => router.navigate("/trash"),
    },
  ]);

  return <MenuButton color="textSecondary" title={translate("taskList.title")} items={items} />;
}
