import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";

import { ApiUser } from "./api-user";
import { createSubscription } from "./calendar-subscription";
import { waitForLink } from "./mail-server";
import { buildSignedInState } from "./sign-in";
import { createTeam } from "./teams";
import { NOON_ZONE } from "./time-zone";

type Fixtures = {
  /** Whether `page` starts signed in as `user`. */
  isSignedIn: boolean;
  user: ApiUser;
  /** A calendar subscription of `user`. */
  subscriptionId: string;
  /** Opens another browser in which the given user is signed in. */
  openDevice: (user: ApiUser, path?: string) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  isSignedIn: [true, { option: true }],
  baseURL: ({}, provide) => provide(process.env.E2E_BASE_URL),
  timezoneId: NOON_ZONE.timeZone,
  user: async ({ timezoneId }, provide) => provide(await createUser({ timeZone: timezoneId })),
  subscriptionId: async ({ user }, provide) => {
    const subscription = await createSubscription(user);
    await provide(subscription.id);
    await subscription.remove();
  },
  storageState: ({ baseURL, isSignedIn, user }, provide) =>
    provide(isSignedIn ? buildSignedInState(baseURL, user) : undefined),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) {
        uncaughtErrors.push(new Error(message.text()));
      }
    });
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

/** Creates a user who works on all seven days, so that no test depends on the weekday. */
export async function createUser(profile: object = {}) {
  const apiUrl = `${process.env.E2E_BASE_URL}/api`;
  const address = { apiUrl, mailboxPath: process.env.E2E_MAILBOX_PATH };
  const user = await ApiUser.signUp(address, { timeZone: NOON_ZONE.timeZone, ...profile });
  await user.pushRows("users", [{ id: user.id, workingDays: [0, 1, 2, 3, 4, 5, 6] }]);
  return user;
}

/** Creates Jonas Berg as a member of a new team that `owner` owns. */
export async function createTeammate(owner: ApiUser) {
  const teammate = await createUser({ displayName: "Jonas Berg" });
  await createTeam(owner, teammate);
  return teammate;
}

export function waitForMailLink(recipient: string, path: string) {
  return waitForLink(process.env.E2E_MAILBOX_PATH, recipient, path);
}
