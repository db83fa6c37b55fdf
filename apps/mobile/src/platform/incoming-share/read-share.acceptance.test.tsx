import { File } from "expo-file-system";

import { shareSheet } from "@/test/share-sheet";

import { readShare } from "./read-share";

test("reads a link without requesting it", async () => {
  shareSheet.addText("https://example.com/");

  expect(await readShare()).toEqual({ texts: ["https://example.com/"], files: [] });
});

test("a CSV file is a file, and outlives the library's copy", async () => {
  shareSheet.addFile("May hours.csv", "text/csv");

  const { files } = await readShare();

  expect(files).toMatchObject([{ name: "May hours.csv", mimeType: "text/csv", sizeBytes: 7 }]);
  expect(new File(files[0].uri).exists).toBe(true);
});

test("a HEIC photo becomes a JPEG", async () => {
  shareSheet.addFile("IMG_1.HEIC", "image/heic");

  expect((await readShare()).files).toMatchObject([{ name: "IMG_1.jpg" }]);
});

test("a share is read only once", async () => {
  shareSheet.addText("Call Marta");
  await readShare();

  expect(await readShare()).toEqual({ texts: [], files: [] });
});
