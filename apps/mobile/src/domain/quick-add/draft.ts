import { isNil, omit, omitBy, pick } from "es-toolkit";

import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import type { RowMap, Task } from "@/domain/tables/rows";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { getSpanText, type TextSpan } from "@/lib/text-span";

import type { NameSuggestion } from "./name-suggestions";
import { endsWithNamePreposition } from "./title";
import type { ItemType, MatchKind, ParsedLine, QuickAddFields, QuickAddMatch } from "./types";

/** Everything that the user has entered in quick add and not yet submitted. */
export type QuickAddDraft = {
  itemType: ItemType;
  text: string;
  dismissedPhrases: string[];
  /** The contexts and contacts that were picked from the suggestions. */
  preferredRowIds: string[];
  /** Values from the pickers. They replace the screen's defaults, and null removes a default. */
  pickedFields: QuickAddFields;
};

export type DraftError = {
  kind: "titleMissing" | "titleTooLong" | "repeatAssigned";
  line: ParsedLine;
};

export const EMPTY_DRAFT: QuickAddDraft = {
  itemType: "task",
  text: "",
  dismissedPhrases: [],
  preferredRowIds: [],
  pickedFields: {},
};

/** Returns the draft after `draft` is saved. Its type and parent stay for the next item. */
export function getNextDraft({ itemType, pickedFields }: QuickAddDraft): QuickAddDraft {
  return { ...EMPTY_DRAFT, itemType, pickedFields: pick(pickedFields, ["parentId"]) };
}

/** Sets the text. A dismissed phrase matches again once it has been deleted and retyped. */
export function setDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
  const dismissedPhrases = draft.dismissedPhrases.filter((phrase) => text.includes(phrase));
  return { ...draft, text, dismissedPhrases };
}

export function dismissMatches(
  draft: QuickAddDraft,
  matches: readonly QuickAddMatch[],
): QuickAddDraft {
  const phrases = matches.map((match) => getSpanText(draft.text, match));
  return { ...draft, dismissedPhrases: [...draft.dismissedPhrases, ...phrases] };
}

/** Returns the typed matches of `kinds`, provided that the draft is a single line. */
export function listSingleLineMatches(
  lines: readonly ParsedLine[],
  kinds: readonly MatchKind[],
): QuickAddMatch[] {
  const [line, ...otherLines] = lines;
  return line && otherLines.length === 0
    ? line.matches.filter(({ kind }) => kinds.includes(kind))
    : [];
}

/** Replaces `span` and the spaces after it. */
function replaceSpan(text: string, { start, end }: TextSpan, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end).replace(/^ +/, "");
}

/** Stores a picker's `fields`, and deletes the words of the typed matches that they replace. */
export function pickDraftFields(
  draft: QuickAddDraft,
  fields: QuickAddFields,
  replacedMatches: readonly QuickAddMatch[] = [],
): QuickAddDraft {
  const text = replacedMatches.reduceRight(
    (result, match) => replaceSpan(result, match, ""),
    draft.text,
  );
  return { ...draft, text, pickedFields: { ...draft.pickedFields, ...fields } };
}

/** Completes the name of `suggestion`. An assignee leaves the text, unless the sentence needs it. */
export function acceptSuggestion(
  draft: QuickAddDraft,
  suggestion: NameSuggestion,
  locale: string,
): QuickAddDraft {
  const { span, name } = suggestion;
  if (suggestion.action === "assign") {
    const keepsName = endsWithNamePreposition(draft.text.slice(0, span.start), locale);
    const text = replaceSpan(draft.text, span, keepsName ? `${name} ` : "");
    return pickDraftFields({ ...draft, text }, { assigneeId: suggestion.userId });
  }
  const text = replaceSpan(draft.text, { ...span, start: span.start + 1 }, `${name} `);
  const pickedRowIds = suggestion.action === "complete" ? [suggestion.rowId] : [];
  return { ...draft, text, preferredRowIds: [...draft.preferredRowIds, ...pickedRowIds] };
}

export function findDraftError(
  lines: readonly ParsedLine[],
  { assigneeId }: QuickAddFields,
): DraftError | undefined {
  const longLine = lines.find(({ title }) => title.length > MAX_TASK_TITLE_LENGTH);
  if (longLine) {
    return { kind: "titleTooLong", line: longLine };
  }
  const repeatingLine = lines.find(({ fields }) => fields.recurrenceRule);
  if (repeatingLine && assigneeId) {
    return { kind: "repeatAssigned", line: repeatingLine };
  }
  const untitledLine = lines.find(({ title }) => title === "");
  return untitledLine && { kind: "titleMissing", line: untitledLine };
}

/** Returns the fields that apply before any is typed: picked, else default, else the parent's. */
export function getBaseFields(
  tasks: RowMap<Task>,
  defaults: QuickAddFields,
  { itemType, pickedFields }: QuickAddDraft,
): QuickAddFields {
  const ownFields: QuickAddFields = { ...omitBy(defaults, isNil), ...pickedFields };
  const parent = findActiveTask(tasks, ownFields.parentId);
  const fields = {
    ...(parent && pick(parent, ["contextId", "contactId", "contactRole"])),
    ...ownFields,
  };
  return itemType === "event"
    ? omit(fields, ["parentId", "assigneeId", "priority", "isSomeday"])
    : fields;
}
