import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

/** Once `text` is in view, expects no serious or critical violation in the light and dark themes. */
export async function expectAccessible(page: Page, text: string | RegExp) {
  const textElement = page.getByText(text).filter({ visible: true }).last();
  await expect(textElement).toBeInViewport();

  expect.soft(await listViolations(page), `${page.url()} with "${text}", light`).toEqual([]);
  await switchColorScheme(textElement, "dark");
  expect.soft(await listViolations(page), `${page.url()} with "${text}", dark`).toEqual([]);
  await switchColorScheme(textElement, "light");
}

async function listViolations(page: Page) {
  // Loading axe takes longer than a run, so a page that has it gets an empty statement instead.
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ";" : undefined })
    // The app has no frames, so the extra page that merges their results is not needed.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Resolves once `textElement` has been rendered in `colorScheme`. */
async function switchColorScheme(textElement: Locator, colorScheme: "light" | "dark") {
  const previousColor = await textElement.evaluate((element) => getComputedStyle(element).color);
  await textElement.page().emulateMedia({ colorScheme });
  await expect(textElement).not.toHaveCSS("color", previousColor);
}
