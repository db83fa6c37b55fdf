import type { Task } from "@/domain/tables/rows";

export type ContactRole = NonNullable<Task["contactRole"]>;

export const CONTACT_ROLES: readonly ContactRole[] = ["for_them", "by_them"];

/** An imported task can have a contact without a role, which counts as `for_them`. */
export function getContactRole(task: Task): ContactRole {
  return task.contactRole ?? "for_them";
}
