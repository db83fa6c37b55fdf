import type { Locator, Page } from "@playwright/test";

export type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 12;

/** Waits until the element has stopped moving, as Playwright's own actions do. */
export async function getCenter(locator: Locator): Promise<Point> {
  const element = await locator.elementHandle();
  await element.waitForElementState("stable");
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a real touch at `start`. For a long press, wait for its visible effect before moving. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints: Point[], timestamp?: number) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  let position = start;
  await dispatchTouch("touchStart", [start]);

  return {
    /** With `stepMs`, the events have a velocity that does not depend on the machine's speed. */
    moveTo: async (target: Point, { stepMs }: { stepMs?: number } = {}) => {
      const startMs = Date.now();
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const x = position.x + ((target.x - position.x) * step) / MOVE_STEP_COUNT;
        const y = position.y + ((target.y - position.y) * step) / MOVE_STEP_COUNT;
        await dispatchTouch("touchMove", [{ x, y }], stepMs && (startMs + step * stepMs) / 1000);
      }
      position = target;
    },
    release: async () => {
      await dispatchTouch("touchEnd", []);
      await session.detach();
    },
  };
}
