import { isNil, omitBy, pick } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import type { RowMap, Task } from "@/domain/tables/rows";
import { createTasks, type NewTaskInput } from "@/domain/tasks/create";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { getSpanText } from "@/lib/text-span";

import type { ParsedTask } from "./parse";
import { resolveFields } from "./resolve-fields";
import type { MatchKind, QuickAddFields, QuickAddMatch } from "./types";

/** Everything that the user has entered in quick add and not yet submitted. */
export type QuickAddDraft = {
  text: string;
  dismissedPhrases: string[];
  /** Values from the pickers. They replace the screen's defaults, and null removes a default. */
  pickedFields: QuickAddFields;
};

export type DraftError = { kind: "titleMissing" | "titleTooLong"; task: ParsedTask };

export const NO_DATE: QuickAddFields = { dueDate: null, scheduledStart: null, scheduledEnd: null };
export const EMPTY_DRAFT: QuickAddDraft = { text: "", dismissedPhrases: [], pickedFields: {} };

/** Sets the text. A dismissed phrase matches again once it has been deleted and retyped. */
export function setDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
  const dismissedPhrases = draft.dismissedPhrases.filter((phrase) => text.includes(phrase));
  return { ...draft, text, dismissedPhrases };
}

export function dismissMatch(draft: QuickAddDraft, match: QuickAddMatch): QuickAddDraft {
  return {
    ...draft,
    dismissedPhrases: [...draft.dismissedPhrases, getSpanText(draft.text, match)],
  };
}

/** Returns the typed match of `kind`, provided that the draft is a single task. */
export function findSingleMatch(
  tasks: readonly ParsedTask[],
  kind: MatchKind,
): QuickAddMatch | undefined {
  return tasks.length === 1 ? tasks[0]?.matches.find((match) => match.kind === kind) : undefined;
}

/** Stores a picker's `fields`, and deletes the words of the typed match that they replace. */
export function pickDraftFields(
  draft: QuickAddDraft,
  fields: QuickAddFields,
  replacedMatch?: QuickAddMatch,
): QuickAddDraft {
  const text = replacedMatch
    ? draft.text.slice(0, replacedMatch.start) + draft.text.slice(replacedMatch.end).trimStart()
    : draft.text;
  return { ...draft, text, pickedFields: { ...draft.pickedFields, ...fields } };
}

export function findDraftError(tasks: readonly ParsedTask[]): DraftError | undefined {
  const longTask = tasks.find(({ title }) => title.length > MAX_TASK_TITLE_LENGTH);
  if (longTask) {
    return { kind: "titleTooLong", task: longTask };
  }
  const untitledTask = tasks.find(({ title }) => title === "");
  return untitledTask && { kind: "titleMissing", task: untitledTask };
}

/** Returns the fields that apply before any is typed: picked, else default, else the parent's. */
export function getBaseFields(
  tasks: RowMap<Task>,
  defaults: QuickAddFields,
  { pickedFields }: QuickAddDraft,
): QuickAddFields {
  const fields: QuickAddFields = { ...omitBy(defaults, isNil), ...pickedFields };
  const parent = findActiveTask(tasks, fields.parentId);
  return { ...(parent && pick(parent, ["contextId", "contactId", "contactRole"])), ...fields };
}

/** Creates `tasks`. Only the outermost ones take `baseFields`; the others inherit from them. */
export function createParsedTasks(
  context: ActionContext,
  tasks: readonly ParsedTask[],
  { parentId, ...baseFields }: QuickAddFields,
): RowChange[] {
  const { nowMs, user } = context;
  let outermostIndentation = Infinity;

  const drafts = tasks.map(({ title, indentation, fields: typedFields }): NewTaskInput => {
    outermostIndentation = Math.min(outermostIndentation, indentation);
    const lineBaseFields = indentation === outermostIndentation ? baseFields : {};
    const fields = resolveFields(lineBaseFields, typedFields, { nowMs, timeZone: user.timeZone });
    const reminderMinutesBefore = fields.scheduledStart ? user.defaultReminderMinutes : undefined;
    return { ...fields, reminderMinutesBefore, title, depth: indentation };
  });
  return createTasks(context, drafts, parentId);
}
