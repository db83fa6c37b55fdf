import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { spyOnDialogs } from "@/test/dialog";
import { mockDownloads, mockUploadResponse } from "@/test/file-transfers";
import { pickFile } from "@/test/files";
import { MemoryServer } from "@/test/memory-server";
import { renderApp } from "@/test/render-app";

const FEED_PATH = "/calendar-feed.ics?token=secret";
const FEED_URL = `http://localhost/api${FEED_PATH}`;

function renderExportScreen(feedPath: string | null = null) {
  const server = new MemoryServer();
  server.setRoute("GET /export/missing-files", () => []);
  server.setRoute("GET /calendar-feed", () => ({ path: feedPath }));
  server.setRoute("POST /calendar-feed", () => ({ path: FEED_PATH }));
  server.setRoute("DELETE /calendar-feed", () => ({ path: null }));
  return renderApp({ route: "/export", server });
}

test("passes the downloaded archive to the share sheet", async () => {
  const { pressButton } = await renderExportScreen();

  await pressButton("Export everything");

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(jest.mocked(shareAsync).mock.lastCall![0]).toMatch(/daybranch-[\d-]+\.zip$/);
});

test("says so when the download fails", async () => {
  mockDownloads(() => Promise.reject(new Error("No connection")));
  const { pressButton } = await renderExportScreen();

  await pressButton("Export everything");

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
});

test("shows no error for an export that the user cancels", async () => {
  mockDownloads(
    (_file, options) =>
      new Promise((_, reject) => options!.signal!.addEventListener("abort", reject)),
  );
  const { pressButton } = await renderExportScreen();
  await pressButton("Export everything");

  await pressButton("Cancel");

  expect(await screen.findByRole("button", { name: "Export everything" })).toBeOnTheScreen();
  expect(screen.queryByText(/Can't connect/)).not.toBeOnTheScreen();
});

test("names a file that the server could not export", async () => {
  const { pressButton, server } = await renderExportScreen();
  server.setRoute("GET /export/missing-files", () => [
    { fileId: "file-1", name: "Offer.pdf", version: 2 },
  ]);

  await pressButton("Export everything");

  expect(await screen.findByText("1 file is missing on the server")).toBeOnTheScreen();
  expect(screen.getByText("Offer.pdf · v2")).toBeOnTheScreen();
});

test("names a file that was not uploaded before the export", async () => {
  mockUploadResponse({ code: "storage_quota_exceeded", detail: "" }, 413);
  const { user, pressButton } = await renderApp({ route: "/files" });
  await pickFile(user, "Upload a file", { name: "Invoice.pdf" });
  act(() => router.push("/export"));

  await pressButton("Export everything");

  expect(await screen.findByText("1 file isn't uploaded yet")).toBeOnTheScreen();
});

test("exports although the check for missing files fails", async () => {
  const { pressButton, server } = await renderExportScreen();
  server.setRoute("GET /export/missing-files", () => new Response(null, { status: 503 }));

  await pressButton("Export everything");

  expect(await screen.findByText("Your files couldn't be checked")).toBeOnTheScreen();
  expect(shareAsync).toHaveBeenCalled();
});

test("creates the feed and shows its address", async () => {
  const { pressButton } = await renderExportScreen();

  await pressButton("Create a private link");

  expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
});

test("copies the feed's address", async () => {
  const { pressButton } = await renderExportScreen(FEED_PATH);

  await pressButton("Copy link");

  expect(setStringAsync).toHaveBeenCalledWith(FEED_URL);
});

test("shares the feed's address", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { pressButton } = await renderExportScreen(FEED_PATH);

  await pressButton("Share link");

  expect(share).toHaveBeenCalledWith({ message: FEED_URL });
});

test("revokes the feed after a confirmation", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { pressButton } = await renderExportScreen(FEED_PATH);
  await pressButton("Turn off the feed");

  await pressDialogButton("Turn off");

  expect(await screen.findByRole("button", { name: "Create a private link" })).toBeOnTheScreen();
});
