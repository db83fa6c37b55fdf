import { delay } from "es-toolkit";

/** After an input event, a browser paints before it runs timers. */
export function yieldToPaint(): Promise<void> {
  return delay(0);
}
