import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";

import { ApiUser } from "./api-user";
import { listMails } from "./mail-server";
import { buildSignedInState } from "./sign-in";

type Fixtures = {
  /** Whether `page` starts signed in as `user`. */
  isSignedIn: boolean;
  user: ApiUser;
  /** Opens another browser in which the given user is signed in. */
  openDevice: (user: ApiUser, path?: string) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  isSignedIn: [true, { option: true }],
  baseURL: ({}, provide) => provide(process.env.E2E_BASE_URL),
  user: async ({}, provide) => provide(await createUser()),
  storageState: ({ baseURL, isSignedIn, user }, provide) =>
    provide(isSignedIn ? buildSignedInState(baseURL, user) : undefined),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  openDevice: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, path = "/") => {
      const context = await browser.newContext({ storageState: buildSignedInState(baseURL, user) });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

export function createUser(profile: object = {}) {
  return ApiUser.signUp(`${process.env.E2E_BASE_URL}/api`, profile);
}

/** Waits for a mail to `recipient` with a link to `path`, and returns the latest such link. */
export async function waitForMailLink(recipient: string, path: string) {
  const findLink = () =>
    listMails(process.env.E2E_MAILBOX_PATH, recipient)
      .flatMap((mail) => mail.text.match(/https?:\S+/g) ?? [])
      .findLast((link) => new URL(link).pathname === path);
  await expect.poll(findLink).toBeDefined();
  return findLink();
}

export async function confirmEmail(user: ApiUser) {
  const link = new URL(await waitForMailLink(user.email, "/confirm"));
  await user.sendRequest("POST", "/auth/confirm", { token: link.searchParams.get("token") });
}
