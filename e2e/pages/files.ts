import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

/** Taps `buttonName` and picks a file with this `name` and `text` in the browser's file chooser. */
export async function pickFile(page: Page, buttonName: string, name: string, text: string) {
  await page.getByRole("button", { name: buttonName }).tap();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).tap();
  await (await chooser).setFiles({ name, mimeType: "application/pdf", buffer: Buffer.from(text) });
}

export function getFileRow(page: Page, name: string) {
  return page.getByRole("button").filter({ hasText: name });
}

/** Uploads a file from Files and opens its detail. */
export async function createFile(page: Page, name: string, text: string) {
  await page.goto("/files");
  await pickFile(page, "Upload a file", name, text);
  await getFileRow(page, name).tap();
}

export async function downloadVersion(page: Page, version: number) {
  const event = page.waitForEvent("download");
  await page.getByRole("button", { name: `Download version ${version}` }).tap();
  const download = await event;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}
