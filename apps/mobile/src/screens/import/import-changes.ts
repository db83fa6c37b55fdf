import type { ImportResult } from "./use-file-import";

const ITEM_KINDS = [
  "tasks",
  "events",
  "contacts",
  "diaryEntries",
  "contexts",
  "comments",
  "files",
  "settings",
] as const;

export type ImportChange = {
  action: "added" | "updated" | "removed";
  kind: (typeof ITEM_KINDS)[number];
  count: number;
};

/** Lists what an import writes, by action and kind of item. Is empty if it changes nothing. */
export function listImportChanges(result: ImportResult): ImportChange[] {
  const { counts, updatedCounts, removedEventCount } = result;
  const changes: ImportChange[] = [
    ...ITEM_KINDS.map((kind) => ({ action: "added" as const, kind, count: counts[kind] ?? 0 })),
    ...ITEM_KINDS.map((kind) => ({
      action: "updated" as const,
      kind,
      count: updatedCounts[kind] ?? 0,
    })),
    { action: "removed", kind: "events", count: removedEventCount },
  ];
  return changes.filter(({ count }) => count > 0);
}
