import type { ButtonHandler } from "./responses";

/** Only Android has the task. iOS may suspend a background app before it has stored a change. */
export const registerButtonTask: ((handler: ButtonHandler) => void) | undefined = undefined;
