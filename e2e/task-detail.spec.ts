import { expect, test } from "./support/fixtures";

test("two browsers edit different fields of one task and both edits survive", async ({
  page,
  user,
  openDevice,
}) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft" }]);
  await page.goto(`/task/${taskId}`);
  const otherPage = await openDevice(user, `/task/${taskId}`);
  await expect(page.getByLabel("Title")).toHaveValue("Draft");
  await page.context().setOffline(true);

  await otherPage.getByLabel("Notes").fill("Two price options");
  await page.getByLabel("Title").fill("Final draft");
  await page.getByLabel("Title").press("Enter");
  await page.context().setOffline(false);

  for (const device of [page, otherPage]) {
    await expect(device.getByLabel("Title")).toHaveValue("Final draft");
    await expect(device.getByLabel("Notes")).toHaveValue("Two price options");
  }
});

test("notes survive a reload in the middle of typing", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft" }]);
  await page.goto(`/task/${taskId}`);

  await page.getByLabel("Notes").pressSequentially("Two price opt");
  await page.reload();

  await expect(page.getByLabel("Notes")).toHaveValue("Two price opt");
});

test("one drag of the slider writes one diary entry", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Draft", percentDone: 40 }]);
  await page.goto(`/task/${taskId}`);
  await page.getByRole("button", { name: "40%" }).click();
  await page.getByRole("slider").hover();
  const { x, y, width, height } = (await page.getByRole("slider").boundingBox())!;

  await page.mouse.move(x + 0.4 * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 0.7 * width, y + height / 2, { steps: 6 });
  await page.mouse.up();

  await expect
    .poll(() => user.pullRows("diaryEntries"))
    .toMatchObject([{ progressFrom: 40, progressTo: 70 }]);
});

test("a pasted outline becomes nested subtasks", async ({ page, user }) => {
  const [taskId] = await user.pushRows("tasks", [{ title: "Trip" }]);
  await page.goto(`/task/${taskId}`);
  await page.getByRole("button", { name: "Add subtask" }).click();

  await page.getByLabel("New subtask").fill("- Pack\n  - Tent\n  - Stove\n- Book");
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: /^Pack/ }).click();

  await expect(page.getByRole("button", { name: /^(Tent|Stove|Book)/ })).toHaveText([
    "Tent",
    "Stove",
  ]);
});
