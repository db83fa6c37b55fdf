import type { ReactElement } from "react";

import { openShortcutSheet } from "@/features/navigation/shortcut-sheet";
import { type ShortcutTarget, useTaskShortcuts } from "@/features/task-menu/use-task-shortcuts";
import { getFocusedRequest } from "@/features/tasks/desktop-rows";
import { openTaskMenu } from "@/features/tasks/task-menu-request";
import { focusAdjacentRow } from "@/platform/browser/row-focus";
import { useShortcut } from "@/platform/browser/use-shortcut";

import { ShortcutSheet } from "./ShortcutSheet";

/** The keys of every list of tasks, and the sheet that lists all shortcuts. */
export function DesktopShortcuts(): ReactElement {
  useShortcut("help", openShortcutSheet);
  useShortcut("previousRow", () => focusAdjacentRow(-1) !== null);
  useShortcut("nextRow", () => focusAdjacentRow(1) !== null);
  useShortcut("menu", openFocusedMenu);
  useTaskShortcuts(getFocusedTarget, () => focusAdjacentRow(1));
  return <ShortcutSheet />;
}

function openFocusedMenu(): void {
  const request = getFocusedRequest();
  if (request) {
    openTaskMenu(request);
  }
}

function getFocusedTarget(): ShortcutTarget | null {
  const request = getFocusedRequest();
  return request && { taskIds: [request.taskId], block: request.block };
}
