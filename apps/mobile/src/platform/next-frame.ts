import { delay } from "es-toolkit";

/** A hidden page has no frames. */
const FRAME_TIMEOUT_MS = 100;

/**
 * Resolves after the next frame, so that long work does not delay an animation that was just
 * rendered. Use it only in response to an input: Android pauses timers in the background.
 */
export async function waitForNextFrame(): Promise<void> {
  await Promise.race([new Promise(requestAnimationFrame), delay(FRAME_TIMEOUT_MS)]);
  // A timer that starts during a frame runs after that frame's paint.
  await delay(0);
}
