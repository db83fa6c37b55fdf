import { weakMapMemoize } from "reselect";

import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import type { RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { selectNodes } from "@/domain/tree/tree";

import { type ContactRole, getContactRole } from "./contact-role";

const indexTasksByContact = createRowIndex<Task>((task) => task.contactId);

/** Returns a contact's tasks in manual order. */
export const getContactTasks = weakMapMemoize(
  (tasks: RowMap<Task>, contactId: string): Record<ContactRole, Task[]> => {
    const candidates = listIndexedRows(indexTasksByContact(tasks), contactId);
    const contactTasks = selectNodes(getTaskTree(tasks), candidates).map((node) => node.row);
    return {
      for_them: contactTasks.filter((task) => getContactRole(task) === "for_them"),
      by_them: contactTasks.filter((task) => getContactRole(task) === "by_them"),
    };
  },
);
