import type { Task } from "@/domain/tables/rows";

/** The reminder of a task or an event. At most one of the two fields is set. */
export type ReminderFields = Pick<Task, "reminderAt" | "reminderMinutesBefore">;

export const NO_REMINDER: ReminderFields = { reminderAt: null, reminderMinutesBefore: null };

export function hasReminder(fields: ReminderFields): boolean {
  return fields.reminderAt !== null || fields.reminderMinutesBefore !== null;
}
