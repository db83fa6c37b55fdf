import { intersection, xor } from "es-toolkit";
import { useState } from "react";

import type { ListTab } from "@/domain/task-list/list-tabs";

export type Selection = {
  /** The selected tasks that are among `listedIds`; null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts selection mode, or ends it with null. */
  setSelectedIds: (taskIds: string[] | null) => void;
  toggleSelected: (taskId: string) => void;
};

/** The selection ends when `tab` changes. */
export function useSelection(listedIds: string[], tab: ListTab): Selection {
  const [storedIds, setSelectedIds] = useState<string[] | null>(null);
  const [selectionTab, setSelectionTab] = useState(tab);
  if (tab !== selectionTab) {
    setSelectionTab(tab);
    setSelectedIds(null);
  }
  return {
    selectedIds: storedIds && new Set(intersection(listedIds, storedIds)),
    setSelectedIds,
    toggleSelected: (taskId) => setSelectedIds((taskIds) => xor(taskIds ?? [], [taskId])),
  };
}
