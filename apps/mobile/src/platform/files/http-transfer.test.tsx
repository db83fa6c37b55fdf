import { mockDownloads, mockPickedDocument, mockUploadResponse } from "@/test/file-transfers";

import { downloadFile, uploadFile } from "./http-transfer";
import { pickDocuments } from "./pick-document";

const TARGET = { url: "http://localhost/api/file", headers: {} };

test.each([
  ["Garden.csv", "Garden.csv"],
  ['a/"b".csv', "a__b_.csv"],
])("uploads %s under the name %s", async (pickedName, expectedName) => {
  mockPickedDocument(pickedName);
  const upload = mockUploadResponse({});

  await uploadFile({ ...TARGET, file: (await pickDocuments())[0] });

  expect(upload.mock.contexts[0].name).toBe(expectedName);
});

test("gives a finished download its name", async () => {
  const result = await downloadFile({ ...TARGET, fileName: "export.zip" });

  expect(result).toEqual({ uri: expect.stringMatching(/\/export\.zip$/) });
});

test("escapes the characters of a name that Android refuses in a URI", async () => {
  const result = await downloadFile({ ...TARGET, fileName: "report [1].pdf" });

  expect(result).toEqual({ uri: expect.stringMatching(/[^/]\/report%20%5B1%5D\.pdf$/) });
});

test("shortens a name of more than 255 bytes and keeps its extension", async () => {
  const result = await downloadFile({ ...TARGET, fileName: `${"я".repeat(200)}.pdf` });

  const expectedName = `${"я".repeat(30)}…${"я".repeat(26)}.pdf`;
  expect(result).toEqual({ uri: expect.stringContaining(`/${encodeURIComponent(expectedName)}`) });
});

test("removes the partial file of a failed download", async () => {
  const download = mockDownloads(async (file) => {
    file.create();
    throw new Error("The network connection was lost");
  });

  await expect(downloadFile({ ...TARGET, fileName: "export.zip" })).rejects.toThrow("was lost");

  expect(download.mock.lastCall![1].exists).toBe(false);
});

test.each([
  ["iOS", "Unable to download a file: server returned HTTP 404"],
  ["Android", "Unable to download a file: HTTP 404"],
])("reads the status of a refused download on %s", async (_, message) => {
  mockDownloads(() => Promise.reject(new Error(message)));

  expect(await downloadFile({ ...TARGET, fileName: "export.zip" })).toMatchObject({ status: 404 });
});
