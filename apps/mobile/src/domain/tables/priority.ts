import { ROW_DEFAULTS } from "@/api/row-defaults.generated";

/** From the highest to the lowest. */
export const PRIORITIES = [1, 2, 3, 4] as const;
export const LOWEST_PRIORITY = PRIORITIES[3];

export const DEFAULT_PRIORITY = ROW_DEFAULTS.tasks.priority;
