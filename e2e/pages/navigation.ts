import type { Page } from "@playwright/test";

/** Changes the route through the history once the app has loaded, which is faster than a reload. */
export async function openPath(page: Page, path: string) {
  if (page.url() === "about:blank") {
    await page.goto(path);
    return;
  }
  await page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}
