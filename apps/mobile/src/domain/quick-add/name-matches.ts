import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { listActiveRows, type RowMap } from "@/domain/tables/rows";
import { foldText } from "@/lib/text";
import { findSpans, getSpanText, type TextSpan } from "@/lib/text-span";

import type { ParseOptions, TagMatch } from "./types";

type NamedRow = { id: string; name: string; parentId?: string | null; deletedAt: string | null };
type ResolvedName = { id: string; length: number };
type IndexedName = { row: NamedRow; key: string; words: string[] };

export type NameOptions = Pick<ParseOptions, "contexts" | "contacts" | "preferredRowIds">;

/** A marker with the text after it, up to the next marker or the length of the longest name. */
const MARKED_TEXT = /(?<!\S)[#@]\S(?:(?!\s[#@]).){0,119}/g;
/** A hyphen or an underscore inside a word does not end it, so "#Home-office" is not "#Home". */
const WORD_OR_SYMBOL = /[\p{L}\p{M}\d]+(?:[-_][\p{L}\p{M}\d]+)*|\S/gu;
const PATH_SEPARATOR = /^ ?[/›] ?/;

/** Word separators are left out, so "#SideProjects" and "#side-projects" name "Side projects". */
export function getNameKey(name: string): string {
  return foldText(name).replace(/\s|(?<=\w)[-_](?=\w)/g, "");
}

export const getNameIndex = weakMapMemoize((rows: RowMap<NamedRow>) => {
  const names = listActiveRows(rows).map((row): IndexedName => ({
    row,
    key: getNameKey(row.name),
    words: foldText(row.name).split(" "),
  }));
  const rowsByKey = new Map<string, NamedRow[]>();
  for (const { key, row } of names) {
    const namesakes = rowsByKey.get(key) ?? [];
    namesakes.push(row);
    rowsByKey.set(key, namesakes);
  }
  return { names, rowsByKey };
});

/** Of rows with one key, returns the preferred one, else the one spelled as typed, else a root. */
function selectRow(
  rows: NamedRow[],
  typedName: string,
  preferredRowIds: readonly string[],
): NamedRow | undefined {
  return sortBy(rows, [
    (row) => -preferredRowIds.lastIndexOf(row.id),
    (row) => Number(row.name !== typedName),
    (row) => Number(Boolean(row.parentId)),
  ])[0];
}

/** Extends `parent`, which starts `text`, over each child that follows, as in "Acme/Website". */
function resolvePath(text: string, rows: RowMap<NamedRow>, parent: ResolvedName): ResolvedName {
  const separator = PATH_SEPARATOR.exec(text.slice(parent.length))?.[0];
  if (!separator) {
    return parent;
  }
  const start = parent.length + separator.length;
  const childText = text.slice(start);
  for (const { end } of findSpans(childText, WORD_OR_SYMBOL).reverse()) {
    const namesakes = getNameIndex(rows).rowsByKey.get(getNameKey(childText.slice(0, end)));
    const child = namesakes?.find((row) => row.parentId === parent.id);
    if (child) {
      return resolvePath(text, rows, { id: child.id, length: start + end });
    }
  }
  return parent;
}

/** Resolves the longest name that starts `text`, or else a first word that only one name has. */
function resolveName(
  text: string,
  rows: RowMap<NamedRow>,
  preferredRowIds: readonly string[] = [],
): ResolvedName | null {
  const { names, rowsByKey } = getNameIndex(rows);
  const lengths = findSpans(text, WORD_OR_SYMBOL).map((span) => span.end);
  for (const length of [...lengths].reverse()) {
    const typedName = text.slice(0, length);
    const namesakes = rowsByKey.get(getNameKey(typedName));
    const row = namesakes && selectRow(namesakes, typedName, preferredRowIds);
    if (row) {
      return { id: row.id, length };
    }
  }
  const firstWord = text.slice(0, lengths[0]);
  const foldedWord = foldText(firstWord);
  const [name, otherName] = names.filter(({ words }) => words[0] === foldedWord);
  return name && !otherName ? { id: name.row.id, length: firstWord.length } : null;
}

function matchName(text: string, span: TextSpan, options: NameOptions): TagMatch[] {
  const markedText = getSpanText(text, span);
  const isContext = markedText.startsWith("#");
  const rows = isContext ? options.contexts : options.contacts;
  const typedText = markedText.slice(1);
  const firstName = resolveName(typedText, rows, options.preferredRowIds);
  if (!firstName) {
    return [];
  }
  const name = resolvePath(typedText, rows, firstName);
  const nameSpan = { start: span.start, end: span.start + 1 + name.length };
  return isContext
    ? [{ ...nameSpan, kind: "context", fields: { contextId: name.id } }]
    : [{ ...nameSpan, kind: "contact", fields: { contactId: name.id } }];
}

/** Finds each `#context` and `@contact` that exists. Any other marked word stays in the title. */
export function findNameMatches(text: string, options: NameOptions): TagMatch[] {
  return findSpans(text, MARKED_TEXT).flatMap((span) => matchName(text, span, options));
}
