import type { ExactAlarms } from "./types";

/** Only Android restricts them. */
export const exactAlarms: ExactAlarms | undefined = undefined;
