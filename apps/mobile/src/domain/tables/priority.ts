/** From the highest to the lowest. */
export const PRIORITIES = [1, 2, 3, 4] as const;

export const DEFAULT_PRIORITY = 4;
