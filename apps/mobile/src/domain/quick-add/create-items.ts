import { type ActionContext, createRow, type RowChange } from "@/domain/changes/changes";
import { createContext } from "@/domain/contexts/actions";
import { createEvent } from "@/domain/events/actions";
import { getDraftFields, getDraftReminder } from "@/domain/events/draft";
import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import { createTasks, type NewTaskInput } from "@/domain/tasks/create";
import { findTeammate } from "@/domain/team/teammates";

import { buildEventDraft } from "./event-draft";
import { getNameIndex, getNameKey } from "./name-matches";
import type { NameKind } from "./name-suggestions";
import { resolveFields } from "./resolve-fields";
import type { ParsedLine, QuickAddFields } from "./types";

/**
 * Creates a task for each of `lines`, the first with `notes`. Only the outermost ones take
 * `baseFields`; the others inherit from them.
 */
export function createParsedTasks(
  context: ActionContext,
  lines: readonly ParsedLine[],
  { parentId, ...baseFields }: QuickAddFields,
  notes?: string,
): RowChange[] {
  const { tables, user } = context;
  // A stored draft can outlast its assignee's membership.
  const assigneeId = findTeammate(tables.teamMembers, user.id, baseFields.assigneeId)?.userId;
  let outermostIndentation = Infinity;

  const inputs = lines.map((line, index): NewTaskInput => {
    const { indentation, fields } = line;
    outermostIndentation = Math.min(outermostIndentation, indentation);
    const lineBaseFields =
      indentation === outermostIndentation ? { ...baseFields, assigneeId } : {};
    return {
      ...resolveFields(lineBaseFields, fields, user),
      title: assigneeId ? getTitleWithTime(line) : line.title,
      notes: index === 0 ? notes : undefined,
      depth: indentation,
    };
  });
  return createTasks(context, inputs, parentId);
}

/** An assignee never sees the owner's block, so the title has to name its time. */
function getTitleWithTime({ title, timeText }: ParsedLine): string {
  const titleWithTime = timeText ? `${title} ${timeText}` : title;
  return titleWithTime.length <= MAX_TASK_TITLE_LENGTH ? titleWithTime : title;
}

export function createParsedEvents(
  context: ActionContext,
  lines: readonly ParsedLine[],
  baseFields: QuickAddFields,
): RowChange[] {
  const { user } = context;
  return lines.flatMap((line) => {
    const draft = buildEventDraft(
      { ...line, fields: resolveFields(baseFields, line.fields, user) },
      context,
    );
    return createEvent(
      context,
      getDraftFields({ ...draft, reminder: getDraftReminder(draft, user) }, user.timeZone),
    );
  });
}

/** Creates the context or contact of a suggestion, unless an earlier press already has. */
export function createNamedRow(
  context: ActionContext,
  { kind, name }: { kind: NameKind; name: string },
): RowChange[] {
  const { contexts, contacts } = context.tables;
  if (getNameIndex(kind === "context" ? contexts : contacts).rowsByKey.has(getNameKey(name))) {
    return [];
  }
  return kind === "context"
    ? createContext(context, { name })
    : [createRow("contacts", context.createId(), { name })];
}
