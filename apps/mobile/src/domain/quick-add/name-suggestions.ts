import { MAX_CONTACT_NAME_LENGTH, MAX_CONTEXT_NAME_LENGTH } from "@/domain/tables/field-limits";
import { findActiveRow } from "@/domain/tables/rows";
import type { Teammate } from "@/domain/team/teammates";
import { foldText } from "@/lib/text";
import { findSpans, getSpanText, type TextSpan } from "@/lib/text-span";

import { findNameMatches, getNameIndex, getNameKey, type NameOptions } from "./name-matches";

export type NameKind = "context" | "contact";

/** `span` is the marked text that the suggestion replaces. */
export type NameSuggestion = { name: string; span: TextSpan } & (
  | { action: "complete"; kind: NameKind; rowId: string; parentName?: string }
  | { action: "assign"; userId: string }
  | { action: "create"; kind: NameKind }
);

type SuggestionOptions = NameOptions & { teammates: readonly Teammate[] };

const MAX_COMPLETION_COUNT = 8;
const MAX_NAME_LENGTHS = { context: MAX_CONTEXT_NAME_LENGTH, contact: MAX_CONTACT_NAME_LENGTH };
/** A marker at the end of the text, or before a word that starts with a letter, unlike "#412". */
const MARKED_WORD = /(?<!\S)[#@](?:$|\p{L}(?:\S*[\p{L}\p{M}\d])?)/gu;
/** A marker with up to three words, the last of which is being typed. */
const TYPED_NAME = /(?<!\S)[#@](?:[^\s#@]+(?: [^\s#@]+){0,2})?$/g;

function getKind(text: string, span: TextSpan): NameKind {
  return text[span.start] === "#" ? "context" : "contact";
}

function getTypedName(text: string, span: TextSpan): string {
  return getSpanText(text, span).slice(1);
}

function listCompletions(text: string, span: TextSpan, options: NameOptions): NameSuggestion[] {
  const kind = getKind(text, span);
  const prefix = getNameKey(getTypedName(text, span));
  const { names, rowsByKey } = getNameIndex(
    kind === "context" ? options.contexts : options.contacts,
  );
  const isShared = (key: string): boolean => (rowsByKey.get(key)?.length ?? 0) > 1;
  return names
    .filter(({ key, words }) =>
      key === prefix
        ? isShared(key)
        : key.startsWith(prefix) || words.some((word) => word.startsWith(prefix)),
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ row, key }) => ({
      action: "complete",
      kind,
      span,
      rowId: row.id,
      name: row.name,
      parentName: isShared(key) ? findActiveRow(options.contexts, row.parentId)?.name : undefined,
    }));
}

function listAssignments(
  text: string,
  span: TextSpan,
  teammates: readonly Teammate[],
): NameSuggestion[] {
  if (getKind(text, span) === "context") {
    return [];
  }
  const prefix = foldText(getTypedName(text, span));
  return teammates
    .filter(({ name }) => ` ${foldText(name)}`.includes(` ${prefix}`))
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ userId, name }) => ({ action: "assign", span, userId, name }));
}

function listCreations(text: string, span: TextSpan): NameSuggestion[] {
  const kind = getKind(text, span);
  const name = getTypedName(text, span);
  return name !== "" && name.length <= MAX_NAME_LENGTHS[kind]
    ? [{ action: "create", kind, span, name }]
    : [];
}

/** Returns what the name being typed, or else the last unknown `#` or `@` word, can stand for. */
export function listNameSuggestions(text: string, options: SuggestionOptions): NameSuggestion[] {
  const listExisting = (span: TextSpan): NameSuggestion[] => [
    ...listAssignments(text, span, options.teammates),
    ...listCompletions(text, span, options),
  ];
  const knownStarts = findNameMatches(text, options).map(({ start }) => start);
  const unknownSpans = findSpans(text, MARKED_WORD)
    .filter(({ start }) => !knownStarts.includes(start))
    .slice(-1);
  const typedSuggestions = findSpans(text, TYPED_NAME).flatMap(listExisting);
  if (typedSuggestions.length === 0) {
    return unknownSpans.flatMap((span) => [...listExisting(span), ...listCreations(text, span)]);
  }
  const typedSpans = unknownSpans.filter(({ end }) => end === text.length);
  return [...typedSuggestions, ...typedSpans.flatMap((span) => listCreations(text, span))];
}
