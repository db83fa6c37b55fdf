import type { Contact, Context, RowMap, Task } from "@/domain/tables/rows";
import type { TextSpan } from "@/lib/text-span";
import type { CalendarDate } from "@/lib/time";

/** The task fields that quick add can set, from the text or from a picker. */
export type QuickAddFields = Partial<
  Pick<
    Task,
    | "parentId"
    | "dueDate"
    | "scheduledStart"
    | "scheduledEnd"
    | "recurrenceRule"
    | "contextId"
    | "contactId"
    | "contactRole"
    | "priority"
    | "timeZone"
    | "isSomeday"
  >
>;

export type MatchKind = "date" | "recurrence" | "context" | "contact" | "priority";

/** Words of the input that stand for task fields and are left out of the title. */
export type QuickAddMatch = TextSpan & { kind: MatchKind; fields: QuickAddFields };

export type ParseOptions = {
  /** A BCP 47 tag. It selects the language and the order of day and month. */
  locale: string;
  timeZone: string;
  nowMs: number;
  contexts: RowMap<Context>;
  contacts: RowMap<Contact>;
  /** The day of a time that is typed without a date. */
  defaultDate?: CalendarDate | null;
  /** Phrases that stay in the title although they match, as `getSpanText` returns them. */
  dismissedPhrases?: readonly string[];
};
