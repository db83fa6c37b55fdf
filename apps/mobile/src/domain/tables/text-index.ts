import { foldText, includesEveryWord, splitQuery } from "@/lib/text";

import { memoizeIncrementally } from "./memoize-incrementally";
import type { IndexedRow } from "./row-index";
import type { RowMap } from "./row-map";

/**
 * Defines an index for search, so that a row's text is folded once and not on each keystroke. The
 * returned function lists, in table order, the rows that are not soft-deleted and whose `getText`
 * contains every word of `query`, ignoring case and accents.
 */
export function createTextIndex<Value extends IndexedRow>(
  getText: (row: Value) => string,
): (table: RowMap<Value>, query: string) => Value[] {
  const foldRow = (row: Value | undefined): string | undefined =>
    row && !row.deletedAt ? foldText(getText(row)) : undefined;
  const getTextsByRowIndex = memoizeIncrementally<Value, readonly (string | undefined)[]>({
    build: (table) => table.listRowsByIndex().map(foldRow),
    update: (texts, { rowIndex, row }) => {
      const nextTexts = texts.slice();
      nextTexts[rowIndex] = foldRow(row);
      return nextTexts;
    },
    maxUpdateCount: 100,
  });

  return (table, query) => {
    const textsByRowIndex = getTextsByRowIndex(table);
    const words = splitQuery(query);
    return table.listRowsByIndex().filter((row, rowIndex): row is Value => {
      const text = textsByRowIndex[rowIndex];
      return text !== undefined && includesEveryWord(text, words);
    });
  };
}
