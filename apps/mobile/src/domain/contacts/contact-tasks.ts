import { weakMapMemoize } from "reselect";

import type { ContactRole } from "./contact-role";
import type { RowMap, Task } from "../rows";
import { getTaskTree } from "../tasks/task-tree";

/** Returns a contact's tasks in manual order. A task without a role counts as `for_them`. */
export const getContactTasks = weakMapMemoize(
  (tasks: RowMap<Task>, contactId: string): Record<ContactRole, Task[]> => {
    const contactTasks = getTaskTree(tasks).rows.filter((task) => task.contactId === contactId);
    return {
      for_them: contactTasks.filter((task) => task.contactRole !== "by_them"),
      by_them: contactTasks.filter((task) => task.contactRole === "by_them"),
    };
  },
);
