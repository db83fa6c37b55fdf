import { readFile } from "node:fs/promises";
import path from "node:path";

import { expect, type FileChooser, type Page } from "@playwright/test";

export const IMAGE_PATH = path.resolve(__dirname, "../../apps/mobile/assets/favicon.png");

/** Taps "Choose a file" and selects `file` in the browser's file chooser. */
export async function chooseFile(page: Page, file: Parameters<FileChooser["setFiles"]>[0]) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).tap();
  await (await chooser).setFiles(file);
}

/** Taps `buttonName` and picks a file with this `name` and `text`. */
export async function pickFile(page: Page, buttonName: string, name: string, text: string) {
  await page.getByRole("button", { name: buttonName }).tap();
  await chooseFile(page, { name, mimeType: "application/pdf", buffer: Buffer.from(text) });
}

export function getFileRow(page: Page, name: string) {
  return page.getByRole("button").filter({ hasText: name });
}

/** Waits until no upload is displayed. The rows below an upload move up when it ends. */
export async function waitForUploads(page: Page) {
  await expect(page.getByRole("button", { name: /^Cancel/ })).toHaveCount(0);
}

/** Uploads a file from Files and opens its detail. */
export async function createFile(page: Page, name: string, text: string) {
  await page.goto("/files");
  await pickFile(page, "Upload a file", name, text);
  await expect(getFileRow(page, name)).toBeVisible();
  await waitForUploads(page);
  await getFileRow(page, name).tap();
}

/** Taps `buttonName` and returns the download that it starts. */
export async function startDownload(page: Page, buttonName: string) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).tap();
  return download;
}

export async function downloadVersion(page: Page, version: number) {
  const download = await startDownload(page, `Download version ${version}`);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}
