import { create } from "zustand";

import type { TaskBlock } from "@/domain/schedule/items";
import type { CalendarDate } from "@/lib/time";

export type TaskMenuRequest = {
  taskId: string;
  /** The block that the menu acts on. The default is the task's main block. */
  block?: TaskBlock;
  /** The day that is proposed for a first block. */
  date?: CalendarDate;
  /** Adds Select, for a list with a selection mode. */
  onSelect?: () => void;
};

/** `request` outlives `isOpen`, because the menu's pickers open after it has closed. */
type TaskMenuState = { isOpen: boolean; request: TaskMenuRequest | null };

export const useTaskMenuState = create<TaskMenuState>(() => ({ isOpen: false, request: null }));

/** Opens the menu of `TaskMenuHost`, so that no row or block mounts one of its own. */
export function openTaskMenu(request: TaskMenuRequest): void {
  useTaskMenuState.setState({ isOpen: true, request });
}

export function closeTaskMenu(): void {
  useTaskMenuState.setState({ isOpen: false });
}

/** Closes the menu and then runs `action`. */
export function runMenuAction(action: () => unknown): void {
  closeTaskMenu();
  action();
}
