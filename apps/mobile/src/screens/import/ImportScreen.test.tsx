import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { buildUser } from "@/test/builders";
import { mockPickedDocument, mockUploadResponse } from "@/test/file-transfers";
import { renderApp } from "@/test/render-app";

import type { ImportResult } from "./use-file-import";

const NO_COUNTS = { tasks: 0, events: 0, contacts: 0, diaryEntries: 0, contexts: 0 };
const RESULT: ImportResult = {
  format: "todoist",
  counts: { ...NO_COUNTS, tasks: 12 },
  updatedCounts: NO_COUNTS,
  removedEventCount: 0,
  duplicateCount: 0,
  warnings: [],
  exceededOpenTaskLimit: null,
};
const EXCEEDED_LIMIT = { limit: 30, currentCount: 25, importedCount: 12 };

beforeEach(() => mockPickedDocument("Garden.csv"));

function buildWarningItem(name: string) {
  return { name, value: null, resolvedDate: null, lineNumber: null };
}

async function chooseFile() {
  const app = await renderApp({ route: "/import" });
  await app.pressButton("Choose a file");
  return app;
}

test("previews a file without importing it", async () => {
  const upload = mockUploadResponse(RESULT);

  await chooseFile();

  expect(await screen.findByText("12 tasks")).toBeOnTheScreen();
  expect(upload.mock.calls.map(([url]) => url)).toEqual([
    "http://localhost/api/imports?dryRun=true",
  ]);
});

test("imports the previewed file", async () => {
  const upload = mockUploadResponse(RESULT);
  const { pressButton } = await chooseFile();

  await pressButton("Import");

  expect(await screen.findByText("Import complete")).toBeOnTheScreen();
  expect(upload.mock.lastCall![0]).toBe("http://localhost/api/imports?dryRun=false");
});

test("changes nothing when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  const upload = mockUploadResponse(RESULT);

  await chooseFile();

  expect(upload).not.toHaveBeenCalled();
  expect(screen.getByText("How to get your file")).toBeOnTheScreen();
});

test("lists the items that a warning concerns", async () => {
  const items = ["Picnic", "Regatta"].map(buildWarningItem);
  mockUploadResponse({ ...RESULT, warnings: [{ code: "cancelled_event", count: 5, items }] });
  const { user } = await chooseFile();

  await user.press(await screen.findByText("Cancelled events left out"));

  expect(await screen.findByText("Regatta")).toBeOnTheScreen();
  expect(screen.getByText("And 3 more")).toBeOnTheScreen();
});

test("offers no import when every item is already there", async () => {
  mockUploadResponse({ ...RESULT, counts: NO_COUNTS, duplicateCount: 12 });

  await chooseFile();

  expect(await screen.findByText("Nothing new in this file")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
});

test("offers the import of a file that only updates items", async () => {
  mockUploadResponse({ ...RESULT, counts: NO_COUNTS, updatedCounts: { ...NO_COUNTS, tasks: 3 } });

  await chooseFile();

  expect(await screen.findByText("3 tasks")).toBeOnTheScreen();
  expect(screen.getByText("Updated")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeOnTheScreen();
});

test("names the people of a time report that has several", async () => {
  const items = ["Sam", "Ida"].map(buildWarningItem);
  mockUploadResponse({ ...RESULT, warnings: [{ code: "several_people", count: 2, items }] });

  await chooseFile();

  expect(await screen.findByText("Hours of several people")).toBeOnTheScreen();
  expect(screen.getByText("Sam, Ida")).toBeOnTheScreen();
});

test("offers Plan instead of the import when the free limit would be exceeded", async () => {
  mockUploadResponse({ ...RESULT, exceededOpenTaskLimit: EXCEEDED_LIMIT });

  await chooseFile();

  expect(await screen.findByText(/You'd have 37 open tasks/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "See plans" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
});

test("offers the import once an upgrade has lifted the limit", async () => {
  mockUploadResponse({ ...RESULT, exceededOpenTaskLimit: EXCEEDED_LIMIT });
  const { server } = await chooseFile();
  await screen.findByRole("button", { name: "See plans" });

  await act(async () =>
    server.putRow("users", buildUser({ tier: "premium", openTaskLimit: null })),
  );

  expect(await screen.findByRole("button", { name: "Import" })).toBeOnTheScreen();
});

test("names the cause when the server rejects the file", async () => {
  mockUploadResponse({ code: "import_spreadsheet", detail: "" }, 422);

  await chooseFile();

  expect(await screen.findByText(/Save it as an Excel workbook/)).toBeOnTheScreen();
});

test("shows the headings of a table that has no title column", async () => {
  const foundValues = ["Invoice", "Amount"];
  mockUploadResponse({ code: "import_title_column_missing", detail: "", foundValues }, 422);

  await chooseFile();

  expect(await screen.findByText("Invoice · Amount")).toBeOnTheScreen();
});

test("rejects a file over 20 MB without uploading it", async () => {
  mockPickedDocument("Huge.ics", 21 * 1024 ** 2);
  const upload = mockUploadResponse(RESULT);

  await chooseFile();

  expect(await screen.findByText(/up to 20 MB/)).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

test("retries the same file after a lost connection", async () => {
  mockUploadResponse(RESULT).mockRejectedValueOnce(new Error("The network connection was lost"));
  const { pressButton } = await chooseFile();

  await pressButton("Retry");

  expect(await screen.findByText("12 tasks")).toBeOnTheScreen();
});

test("keeps the preview when the import itself fails", async () => {
  const upload = mockUploadResponse(RESULT);
  const { user } = await chooseFile();
  const importButton = await screen.findByRole("button", { name: "Import" });
  upload.mockRejectedValueOnce(new Error("The network connection was lost"));

  await user.press(importButton);

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeEnabled();
});
