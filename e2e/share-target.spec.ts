import { getQuickAddInput } from "./pages/quick-add";
import { expect, test } from "./support/fixtures";
import manifest from "../apps/mobile/public/manifest.json";

test("a shared page opens quick add, where typing continues its title", async ({ page, user }) => {
  const { action, params } = manifest.share_target;
  const query = { [params.title]: "Trains & buses", [params.url]: "https://example.com/?a=1&b=2" };
  await page.goto(`${action}?${new URLSearchParams(query)}`);
  await expect(getQuickAddInput(page)).toBeFocused();

  await page.keyboard.type(" p1\n");

  await expect
    .poll(() => user.pullRows("tasks"))
    .toMatchObject([
      { title: "Trains & buses", priority: 1, notes: "https://example.com/?a=1&b=2" },
    ]);
});
