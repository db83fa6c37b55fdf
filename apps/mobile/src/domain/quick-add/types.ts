import type { Contact, Context, RowMap, Task } from "@/domain/tables/rows";
import type { TextSpan } from "@/lib/text-span";

import type { Schedule, ScheduleMatch, ScheduleOptions } from "./schedule/types";

export type ItemType = "task" | "event";

/** The task fields that quick add can set, from the text or from a picker. */
export type QuickAddFields = Partial<
  Pick<
    Task,
    | "parentId"
    | "dueDate"
    | "scheduledStart"
    | "scheduledEnd"
    | "estimatedMinutes"
    | "recurrenceRule"
    | "reminderAt"
    | "reminderMinutesBefore"
    | "contextId"
    | "contactId"
    | "contactRole"
    | "assigneeId"
    | "priority"
    | "timeZone"
    | "isSomeday"
  >
>;

export type MatchKind = ScheduleMatch["kind"] | "context" | "contact" | "priority";

/** Words of the input that stand for fields. */
export type QuickAddMatch = TextSpan & { kind: MatchKind };

/** A match that sets its `fields` whatever else the line contains. */
export type TagMatch = QuickAddMatch & { fields: QuickAddFields };

export type ParsedLine = {
  title: string;
  /** The words that gave the time of day, which `title` omits. */
  timeText?: string;
  indentation: number;
  /** In text order, with offsets into the whole input. */
  matches: QuickAddMatch[];
  fields: QuickAddFields;
  /** What only an event can store. */
  eventFields: Pick<Schedule, "lastDate" | "isAllDay">;
};

export type ParseOptions = Omit<ScheduleOptions, "isExcluded"> & {
  contexts: RowMap<Context>;
  contacts: RowMap<Contact>;
  /** The default is "task". */
  itemType?: ItemType;
  /** Phrases that stay in the title although they match, as `getSpanText` returns them. */
  dismissedPhrases?: readonly string[];
  /** Decides between contexts or contacts of the same name; the last id wins. */
  preferredRowIds?: readonly string[];
};
