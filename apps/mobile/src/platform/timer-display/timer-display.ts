import type { TimerDisplay } from "./types";

/** A browser has none. Android and iOS each have their own module. */
export function createTimerDisplay(): TimerDisplay | undefined {
  return undefined;
}
