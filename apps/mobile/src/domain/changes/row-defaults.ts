import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import type { Row, User } from "@/domain/tables/rows";

import type { CreatableTableName, RequiredFields } from "./changes";

export type ChangeAuthor = Pick<User, "id" | "displayName">;

type RowDefaults = {
  [Name in CreatableTableName]: Omit<
    Row<Name>,
    keyof RequiredFields[Name] | "id" | "updatedAt" | "deletedAt"
  >;
};

/** Returns, per table, the values that the server gives to the fields that a create omits. */
export function getRowDefaults(author: ChangeAuthor, createdAt: string): RowDefaults {
  const ownerId = author.id;
  const plannedItemDefaults = {
    ownerId,
    contextId: null,
    contactId: null,
    notes: "",
    recurrenceRule: null,
    timeZone: null,
    reminderAt: null,
    reminderMinutesBefore: null,
  };
  return {
    tasks: {
      ...plannedItemDefaults,
      assigneeId: null,
      parentId: null,
      contactRole: null,
      priority: DEFAULT_PRIORITY,
      dueDate: null,
      scheduledStart: null,
      scheduledEnd: null,
      percentDone: 0,
      status: "open",
      sortOrder: 0,
      completedAt: null,
      createdAt,
      repeatFrom: "date",
      deferUntilDate: null,
      isSomeday: false,
      estimatedMinutes: null,
    },
    contexts: { ownerId, parentId: null, color: "green", sortOrder: 0 },
    events: {
      ...plannedItemDefaults,
      allDay: false,
      taskId: null,
      location: "",
      excludedOccurrenceStarts: [],
      movedDays: 0,
      splitIds: [],
    },
    contacts: { ownerId, phones: [], emails: [], organization: null, notes: "" },
    diaryEntries: {
      ownerId,
      taskId: null,
      taskTitle: null,
      note: "",
      rating: null,
      source: "manual",
      progressFrom: null,
      progressTo: null,
    },
    comments: { authorId: author.id, authorName: author.displayName, createdAt },
    fileLinks: {},
  };
}
