import { expect, test, waitForMailLink } from "./support/fixtures";

test("check 11: the e-mailed link enables the trial button", async ({ page, user, openDevice }) => {
  const trialButton = page.getByRole("button", { name: "Start your free month" });
  await page.goto("/plan");
  await expect(trialButton).toBeDisabled();

  const mailPage = await openDevice(user, await waitForMailLink(user.email, "/confirm"));
  await mailPage.getByRole("button", { name: "Confirm e-mail" }).tap();

  await expect(trialButton).toBeEnabled();
});
