import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const TOPMOST_DIALOG_SELECTOR = "[role=dialog][aria-modal=true]";
const CLOSING_DIALOG_SELECTOR = "[role=dialog][aria-hidden=true]";

/** Checks the whole page once `text` is in view. */
export async function expectAccessible(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeInViewport();
  await expectNoViolations(page, "html", `${page.url()} with "${text}"`);
}

/** Checks the sheet or dialog that `openDialog` brings to the top. */
export async function expectAccessibleDialog(page: Page, openDialog: () => Promise<void>) {
  const dialog = page.locator(TOPMOST_DIALOG_SELECTOR);
  const [previousText = ""] = await dialog.allTextContents();
  await openDialog();
  await expect(dialog).not.toHaveText(previousText);
  await expect(dialog.getByText(/\w/).first()).toBeInViewport();

  const description = `"${await dialog.getAttribute("aria-label")}" on ${page.url()}`;
  await expectNoViolations(page, TOPMOST_DIALOG_SELECTOR, description);
}

/** Expects no serious or critical violation in `selector`, and leaves the page in its other theme. */
async function expectNoViolations(page: Page, selector: string, description: string) {
  // axe measures no contrast under a sheet that is still closing.
  await expect(page.locator(CLOSING_DIALOG_SELECTOR)).toHaveCount(0);
  // Text that is fading in has less contrast.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== "running"),
  );
  const allRules = await createAxeBuilder(page, selector);
  expect.soft(await listViolations(allRules), description).toEqual([]);

  await toggleColorScheme(page);
  // The themes differ only in their colors.
  const colorRules = (await createAxeBuilder(page, selector)).withRules([
    "color-contrast",
    "link-in-text-block",
  ]);
  expect.soft(await listViolations(colorRules), description).toEqual([]);
}

async function createAxeBuilder(page: Page, selector: string) {
  // Injecting axe takes longer than a run, so an empty script is injected if it is already loaded.
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  const builder = new AxeBuilder({ page, axeSource: isAxeLoaded ? ";" : undefined });
  // The app has no frames, so legacy mode omits the extra page that merges their results.
  return builder
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .include(selector);
}

async function listViolations(builder: AxeBuilder) {
  const { incomplete, passes, violations, url } = await builder.analyze();
  const ruleIds = [...passes, ...violations].map(({ id }) => id);
  const reasons = incomplete.flatMap(({ nodes }) => nodes.map(({ any }) => any[0]?.message));
  expect
    .soft(ruleIds, `axe measured no contrast on ${url}: ${reasons}`)
    .toContain("color-contrast");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Resolves once the app has rendered its other theme. */
async function toggleColorScheme(page: Page) {
  const body = page.locator("body");
  const { isDark, backgroundColor } = await body.evaluate((element) => ({
    isDark: matchMedia("(prefers-color-scheme: dark)").matches,
    backgroundColor: element.style.backgroundColor,
  }));
  await page.emulateMedia({ colorScheme: isDark ? "light" : "dark" });
  await page.waitForFunction(
    (previousColor) => document.body.style.backgroundColor !== previousColor,
    backgroundColor,
  );
}
