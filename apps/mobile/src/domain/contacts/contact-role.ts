import type { Task } from "@/domain/rows";

export type ContactRole = NonNullable<Task["contactRole"]>;

export const CONTACT_ROLES: readonly ContactRole[] = ["for_them", "by_them"];
