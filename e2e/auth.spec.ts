import { randomUUID } from "node:crypto";

import { expectWorkingDay, submitSignIn } from "./pages/auth";
import { expect, test, waitForMailLink } from "./support/fixtures";

test.describe("signed out", () => {
  test.use({ isSignedIn: false, timezoneId: "America/Chicago", locale: "en-US" });

  test("sign-up takes the device's regional settings and leads to Working Day", async ({
    page,
  }) => {
    await page.goto(`/sign-up?email=${randomUUID()}@example.com`);
    await page.getByRole("textbox", { name: "Password" }).fill(randomUUID());

    const response = page.waitForResponse("**/auth/signup");
    await page.getByRole("button", { name: "Create account" }).tap();

    await expectWorkingDay(page);
    const { user } = await (await response).json();
    expect(user).toMatchObject({
      timeZone: "America/Chicago",
      locale: "en-US",
      timeFormat: "12h",
      firstDayOfWeek: 0,
    });
  });

  test("sign-in reports a wrong password", async ({ page, user }) => {
    await page.goto("/sign-in");

    await submitSignIn(page, user.email, "not the password");

    await expect(page.getByRole("alert")).toHaveText("That e-mail and password don't match.");
  });

  test("sign-in from the welcome screen leads to Working Day", async ({ page, user }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Sign in" }).tap();

    await submitSignIn(page, user.email, user.password);

    await expectWorkingDay(page);
  });

  test("the reset link sets a new password and signs in", async ({ page, user }) => {
    await page.goto("/sign-in");
    await page.getByRole("textbox", { name: "E-mail" }).fill(user.email);
    await page.getByRole("button", { name: "Forgot it?" }).tap();
    await page.getByRole("button", { name: "Send the link" }).tap();

    await page.goto(await waitForMailLink(user.email, "/reset-password"));
    await page.getByRole("textbox", { name: "New password" }).fill(randomUUID());
    await page.getByRole("button", { name: "Save and sign in" }).tap();

    await expectWorkingDay(page);
  });

  test("a used confirmation link says so and leads to Sign in", async ({ page, user }) => {
    await user.confirmEmail();
    await page.goto(await waitForMailLink(user.email, "/confirm"));

    await page.getByRole("textbox", { name: "Password" }).fill(user.password);
    await page.getByRole("button", { name: "Confirm e-mail" }).tap();
    await expect(page.getByRole("heading", { name: "This link no longer works" })).toBeVisible();

    await page.getByRole("button", { name: "Open Daybranch" }).tap();
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  });
});

test("the confirmation link confirms the address", async ({ page, user }) => {
  await page.goto(await waitForMailLink(user.email, "/confirm"));

  await page.getByRole("button", { name: "Confirm e-mail" }).tap();
  await page.getByRole("button", { name: "Open Daybranch" }).tap();

  await expectWorkingDay(page);
  expect(await user.pullRows("users")).toMatchObject([{ emailConfirmed: true }]);
});

test("sign-out leads to Sign in and revokes the token", async ({ page, user }) => {
  await page.goto("/more");
  await page.getByRole("button", { name: "Sign out" }).tap();

  const response = page.waitForResponse("**/auth/signout");
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).tap();
  await response;

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(user.pullRows("tasks")).rejects.toThrow("HTTP 401");
});
