import type { Context, RowMap } from "@/domain/tables/rows";
import { listChildren } from "@/domain/tree/tree";

import { getContextTree } from "./context-tree";

/** Returns the context in `parentId`, other than `id`, that has `name` in any case. */
export function findSiblingWithName(
  contexts: RowMap<Context>,
  { id, parentId, name }: { id?: string; parentId: string | null; name: string },
): Context | undefined {
  return listChildren(getContextTree(contexts), parentId).find(
    (sibling) => sibling.id !== id && sibling.name.toLowerCase() === name.trim().toLowerCase(),
  );
}
