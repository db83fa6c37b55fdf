import { foldText, includesEveryWord, splitQuery } from "@/lib/text";

import { memoizeIncrementally } from "./memoize-incrementally";
import type { IndexedRow } from "./row-index";
import type { RowMap } from "./row-map";

/** Returns whether the row of `slot` exists, is not soft-deleted and matches a query. */
export type SlotMatcher = (slot: number | undefined) => boolean;

/**
 * Defines an index for search, so that a row's text is folded once and not on each keystroke. A row
 * matches if `getText` holds every word of `query`, ignoring case and accents.
 */
export function createTextIndex<Value extends IndexedRow>(
  getText: (row: Value) => string,
): (table: RowMap<Value>, query: string) => SlotMatcher {
  const foldRow = (row: Value | undefined): string | undefined =>
    row && !row.deletedAt ? foldText(getText(row)) : undefined;
  const getTextsBySlot = memoizeIncrementally<Value, readonly (string | undefined)[]>({
    build: (table) => table.listRowsBySlot().map(foldRow),
    update: (texts, { slot, row }) => {
      const nextTexts = texts.slice();
      nextTexts[slot] = foldRow(row);
      return nextTexts;
    },
    maxUpdateCount: 100,
  });

  return (table, query) => {
    const textsBySlot = getTextsBySlot(table);
    const words = splitQuery(query);
    return (slot) => {
      const text = slot === undefined ? undefined : textsBySlot[slot];
      return text !== undefined && includesEveryWord(text, words);
    };
  };
}
