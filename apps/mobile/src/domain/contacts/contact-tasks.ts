import { weakMapMemoize } from "reselect";

import { type ContactRole, getContactRole } from "./contact-role";
import type { RowMap, Task } from "../rows";
import { getTaskTree } from "../tasks/task-tree";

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
