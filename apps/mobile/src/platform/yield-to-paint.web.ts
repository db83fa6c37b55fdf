import { delay } from "es-toolkit";

/** A hidden page has no frames. */
const FRAME_TIMEOUT_MS = 100;

export async function yieldToPaint(): Promise<void> {
  await Promise.race([new Promise(requestAnimationFrame), delay(FRAME_TIMEOUT_MS)]);
  // A timer that starts during a frame runs after that frame's paint.
  await delay(0);
}
