import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import type { Row, User } from "@/domain/tables/rows";

import type { CreatableTableName, RequiredFields } from "./changes";

export type ChangeAuthor = Pick<User, "id" | "displayName">;

type RowDefaults = {
  [Name in CreatableTableName]: Omit<Row<Name>, keyof RequiredFields[Name] | "id" | "updatedAt">;
};

/** Returns, per table, the values that the server gives to the fields that a create omits. */
export function getRowDefaults(author: ChangeAuthor, createdAt: string): RowDefaults {
  const ownerId = author.id;
  return {
    tasks: { ...ROW_DEFAULTS.tasks, ownerId, createdAt },
    contexts: { ...ROW_DEFAULTS.contexts, ownerId },
    events: { ...ROW_DEFAULTS.events, ownerId },
    contacts: { ...ROW_DEFAULTS.contacts, ownerId },
    diaryEntries: { ...ROW_DEFAULTS.diaryEntries, ownerId },
    taskReminders: { ...ROW_DEFAULTS.taskReminders, ownerId },
    comments: {
      ...ROW_DEFAULTS.comments,
      authorId: author.id,
      authorName: author.displayName,
      createdAt,
    },
    fileLinks: ROW_DEFAULTS.fileLinks,
  };
}
