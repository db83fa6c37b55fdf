import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { buildContext, buildDiaryEntry, buildUser } from "@/test/builders";
import { mockPickedDocument, mockUploadResponse } from "@/test/file-transfers";
import { MemoryServer } from "@/test/memory-server";
import { renderApp } from "@/test/render-app";

import type { ImportResult } from "./use-file-import";

const NO_COUNTS = {
  tasks: 0,
  events: 0,
  contacts: 0,
  diaryEntries: 0,
  contexts: 0,
  comments: 0,
  files: 0,
  settings: 0,
};
const RESULT: ImportResult = {
  format: "todoist",
  counts: { ...NO_COUNTS, tasks: 12 },
  updatedCounts: NO_COUNTS,
  removedEventCount: 0,
  duplicateCount: 0,
  warnings: [],
  exceededOpenTaskLimit: null,
  exceededStorageLimits: [],
  restoreId: null,
};
const EXCEEDED_LIMIT = { limit: 30, currentCount: 25, importedCount: 12 };

beforeEach(() => mockPickedDocument("Garden.csv"));

function buildWarningItem(name: string) {
  return { name, value: null, resolvedDate: null, lineNumber: null };
}

async function chooseFile(server = new MemoryServer()) {
  const app = await renderApp({ route: "/import", server });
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

test("shows imported hours in their month, by context", async () => {
  const context = buildContext({ name: "Acme" });
  const importedEntry = buildDiaryEntry({
    contextId: context.id,
    start: "2026-11-03T09:00:00.000Z",
    end: "2026-11-03T11:00:00.000Z",
    updatedAt: "2027-01-12T10:00:00.000Z",
  });
  const diaryEntries = [buildDiaryEntry({ updatedAt: "2027-01-12T09:00:00.000Z" }), importedEntry];
  mockUploadResponse({ ...RESULT, counts: { ...NO_COUNTS, diaryEntries: 1 } });
  const { pressButton } = await renderApp({ route: "/import", contexts: [context], diaryEntries });
  await pressButton("Choose a file");
  await pressButton("Import");

  await pressButton("Show reports");

  expect(await screen.findByText("November 2026")).toBeOnTheScreen();
  expect(screen.getByLabelText("Acme, 2 h")).toBeOnTheScreen();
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

describe("a Daybranch export", () => {
  const MB = 1024 ** 2;
  const PREVIEW = { ...RESULT, format: "daybranch", restoreId: "restore-1" };
  const DONE = { status: "done", result: PREVIEW };

  function createServer(startResponse: object, pollResponse: object = DONE) {
    const server = new MemoryServer();
    server.setRoute("POST /imports/restores/restore-1", () => startResponse);
    server.setRoute("GET /imports/restores/restore-1", () => pollResponse);
    return server;
  }

  beforeEach(() => mockPickedDocument("daybranch.zip", 120 * MB));

  test("is uploaded once, and shows the server's progress until it is imported", async () => {
    const upload = mockUploadResponse(PREVIEW);
    const progress = { status: "writing_rows", completedCount: 250, totalCount: 1200 };
    const { pressButton } = await chooseFile(createServer(progress));

    await pressButton("Import");

    expect(await screen.findByText("250 of 1,200")).toBeOnTheScreen();
    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
    expect(upload).toHaveBeenCalledTimes(1);
  });

  test("names the cause when the server's import fails", async () => {
    mockUploadResponse(PREVIEW);
    const failure = { status: "failed", errorCode: "server_storage_full" };
    const { pressButton } = await chooseFile(createServer({ status: "reading" }, failure));

    await pressButton("Import");

    expect(await screen.findByText(/run out of space/)).toBeOnTheScreen();
  });

  test("is uploaded again if the server no longer has it", async () => {
    mockUploadResponse({ ...PREVIEW, restoreId: "expired" });
    const server = createServer(DONE);
    server.setRoute("POST /imports/restores/expired", () =>
      Response.json({ code: "not_found", detail: "" }, { status: 404 }),
    );
    const { pressButton } = await chooseFile(server);
    await screen.findByText("12 tasks");
    mockUploadResponse(PREVIEW);

    await pressButton("Import");

    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
  });

  test("offers Plan instead of the import when its files exceed the storage", async () => {
    const notice = { name: "storageLimitBytes", limit: 100 * MB, total: 120 * MB };
    mockUploadResponse({ ...PREVIEW, exceededStorageLimits: [notice] });

    await chooseFile();

    expect(await screen.findByText(/You'd have 120\sMB of files/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import" })).not.toBeOnTheScreen();
  });

  test("is not uploaded until an upgrade has raised the size limit", async () => {
    mockPickedDocument("daybranch.zip", 300 * MB);
    const upload = mockUploadResponse(PREVIEW);
    const { server } = await chooseFile();
    await screen.findByText("Too large for your plan");
    expect(upload).not.toHaveBeenCalled();

    await act(async () => server.putRow("users", buildUser({ maxExportBytes: 1024 * MB })));

    expect(await screen.findByText("12 tasks")).toBeOnTheScreen();
  });
});
