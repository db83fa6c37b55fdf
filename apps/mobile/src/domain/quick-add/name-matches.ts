import { weakMapMemoize } from "reselect";

import { listActiveRows, type RowMap } from "@/domain/tables/rows";
import { foldText } from "@/lib/text";
import { findSpans, getSpanText, type TextSpan } from "@/lib/text-span";

import type { ParseOptions, QuickAddMatch } from "./types";

type NamedRow = { id: string; name: string; deletedAt: string | null };
type NameTables = Pick<ParseOptions, "contexts" | "contacts">;
type IndexedName = { row: NamedRow; key: string; words: string[] };

type NameSuggestion = {
  kind: "context" | "contact";
  rowId: string;
  name: string;
  /** The whole input after the suggestion is accepted. */
  completedText: string;
};

const MAX_SUGGESTION_COUNT = 8;
/** A marker with the text after it, up to the next marker or the length of the longest name. */
const MARKED_TEXT = /(?<!\S)[#@]\S(?:(?!\s[#@]).){0,119}/g;
const WORD_OR_SYMBOL = /[\p{L}\p{M}\d]+|\S/gu;

/** Spaces are left out, so "#SideProjects" names "Side projects". */
function getNameKey(name: string): string {
  return foldText(name).replace(/\s/g, "");
}

const getNameIndex = weakMapMemoize((rows: RowMap<NamedRow>) => {
  const names = listActiveRows(rows).map((row): IndexedName => ({
    row,
    key: getNameKey(row.name),
    words: foldText(row.name).split(" "),
  }));
  return { names, rowsByKey: new Map(names.map(({ key, row }) => [key, row])) };
});

/** Resolves the longest name that starts `text`, or else a first word that only one name has. */
function resolveName(text: string, rows: RowMap<NamedRow>): { id: string; length: number } | null {
  const { names, rowsByKey } = getNameIndex(rows);
  const lengths = findSpans(text, WORD_OR_SYMBOL).map((span) => span.end);
  for (const length of [...lengths].reverse()) {
    const row = rowsByKey.get(getNameKey(text.slice(0, length)));
    if (row) {
      return { id: row.id, length };
    }
  }
  const firstWord = text.slice(0, lengths[0]);
  const foldedWord = foldText(firstWord);
  const [name, otherName] = names.filter(({ words }) => words[0] === foldedWord);
  return name && !otherName ? { id: name.row.id, length: firstWord.length } : null;
}

function matchName(text: string, span: TextSpan, tables: NameTables): QuickAddMatch[] {
  const markedText = getSpanText(text, span);
  const isContext = markedText.startsWith("#");
  const name = resolveName(markedText.slice(1), isContext ? tables.contexts : tables.contacts);
  if (!name) {
    return [];
  }
  const nameSpan = { start: span.start, end: span.start + 1 + name.length };
  return isContext
    ? [{ ...nameSpan, kind: "context", fields: { contextId: name.id } }]
    : [{ ...nameSpan, kind: "contact", fields: { contactId: name.id } }];
}

/** Finds each `#context` and `@contact` that exists. Any other marked word stays in the title. */
export function findNameMatches(text: string, tables: NameTables): QuickAddMatch[] {
  return findSpans(text, MARKED_TEXT).flatMap((span) => matchName(text, span, tables));
}

/** Returns the completions of the `#context` or `@contact` that is being typed at the end. */
export function listNameSuggestions(text: string, tables: NameTables): NameSuggestion[] {
  const [, marker, typedName = ""] = /(?<!\S)([#@])(\S*)$/.exec(text) ?? [];
  if (!marker) {
    return [];
  }
  const prefix = foldText(typedName);
  const textBefore = text.slice(0, text.length - typedName.length);
  return getNameIndex(marker === "#" ? tables.contexts : tables.contacts)
    .names.filter(
      ({ key, words }) => key !== prefix && words.some((word) => word.startsWith(prefix)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ row }) => ({
      kind: marker === "#" ? "context" : "contact",
      rowId: row.id,
      name: row.name,
      completedText: `${textBefore}${row.name} `,
    }));
}
