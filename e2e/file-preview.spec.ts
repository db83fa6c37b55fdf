import path from "node:path";

import { getFileRow } from "./pages/files";
import { expect, test } from "./support/fixtures";

const IMAGE_PATH = path.resolve(__dirname, "../apps/mobile/assets/favicon.png");

test("an uploaded image is previewed from a blob", async ({ page }) => {
  await page.goto("/files");
  await page.getByRole("button", { name: "Upload a file" }).tap();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).tap();
  await (await chooser).setFiles(IMAGE_PATH);

  await getFileRow(page, "favicon.png").tap();

  const image = page.locator("img[src^='blob:']");
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});
