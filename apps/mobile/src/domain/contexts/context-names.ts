import { type Context, listActiveRows, type RowMap } from "@/domain/tables/rows";
import { listAncestors, listChildren } from "@/domain/tree/tree";

import { getContextTree } from "./context-tree";

const PATH_SEPARATOR = " / ";

/** Returns the context in `parentId`, other than `id`, that has `name` in any case. */
export function findSiblingWithName(
  contexts: RowMap<Context>,
  { id, parentId, name }: { id?: string; parentId: string | null; name: string },
): Context | undefined {
  return listChildren(getContextTree(contexts), parentId).find(
    (sibling) => sibling.id !== id && sibling.name.toLowerCase() === name.trim().toLowerCase(),
  );
}

function listPathNames(contexts: RowMap<Context>, context: Context): string[] {
  return [...listAncestors(getContextTree(contexts), context.id), context].map(({ name }) => name);
}

/** Returns "Work / Acme / Website". */
export function getContextPath(contexts: RowMap<Context>, context: Context): string {
  return listPathNames(contexts, context).join(PATH_SEPARATOR);
}

/** Returns the shortest suffix of the path that no other context has, such as "Acme / Website". */
export function getUniqueContextName(contexts: RowMap<Context>, context: Context): string {
  const getSuffix = (row: Context, nameCount: number): string =>
    listPathNames(contexts, row).slice(-nameCount).join(PATH_SEPARATOR);
  const sameNamedContexts = listActiveRows(contexts).filter(
    ({ id, name }) => id !== context.id && name === context.name,
  );
  for (let nameCount = 1; nameCount < listPathNames(contexts, context).length; nameCount += 1) {
    const suffix = getSuffix(context, nameCount);
    if (sameNamedContexts.every((row) => getSuffix(row, nameCount) !== suffix)) {
      return suffix;
    }
  }
  return getContextPath(contexts, context);
}
