import { weakMapMemoize } from "reselect";

import type { RowMap, Task } from "@/domain/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";

import { type ContactRole, getContactRole } from "./contact-role";

/** Returns a contact's tasks in manual order. */
export const getContactTasks = weakMapMemoize(
  (tasks: RowMap<Task>, contactId: string): Record<ContactRole, Task[]> => {
    const contactTasks = getTaskTree(tasks).rows.filter((task) => task.contactId === contactId);
    return {
      for_them: contactTasks.filter((task) => getContactRole(task) === "for_them"),
      by_them: contactTasks.filter((task) => getContactRole(task) === "by_them"),
    };
  },
);
