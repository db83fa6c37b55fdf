import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/buttons/use-double-tap-guard";
import { buildFile, buildFileLink, buildFileVersion, buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { mockDownloads, mockUploadResponse } from "@/test/file-transfers";
import { acceptUploads, pickFile, PROPOSAL_ROWS } from "@/test/files";
import { advanceTime, renderApp } from "@/test/render-app";

test("a cancelled picker changes nothing", async () => {
  const upload = mockUploadResponse({});
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  const { pressButton } = await renderApp({ route: "/files" });

  await pressButton("Upload a file");
  await pressButton("Choose a file");
  await advanceTime(0);

  expect(screen.getByText("No files yet", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

test("a photo without a name is uploaded under the name of its copy", async () => {
  const copy = new File(Paths.cache, "4F2A.jpg");
  copy.create();
  const assets = [{ uri: copy.uri, fileName: null, width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const { pressButton, server } = await renderApp({ route: "/files" });
  acceptUploads(server);

  await pressButton("Upload a file");
  await pressButton("Photo library");
  await advanceTime(0);

  expect(server.listRows("files")).toMatchObject([{ name: "4F2A.jpg" }]);
});

test("a new version with another name is not sent if the user declines", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const upload = mockUploadResponse({});
  const { user } = await renderApp({ route: "/file/file-1", ...PROPOSAL_ROWS });

  await pickFile(user, "New version", { name: "Invoice.pdf" });
  await pressDialogButton("Cancel");
  await advanceTime(0);

  expect(upload).not.toHaveBeenCalled();
});

test("opening a file that the server has lost says so", async () => {
  const { pressButton } = await renderApp({ route: "/file/file-1", ...PROPOSAL_ROWS });
  mockDownloads(() => Promise.reject(new Error("Unable to download a file: HTTP 410")));

  await pressButton("Open");

  expect(await screen.findByText(/The server no longer has this file/)).toBeOnTheScreen();
});

test("sign-out removes downloaded files from the device", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { pressButton, server, unmount } = await renderApp({
    route: "/file/file-1",
    ...PROPOSAL_ROWS,
  });
  await pressButton("Open");
  await advanceTime(0);
  const downloadedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(downloadedFile.exists).toBe(true);
  unmount();

  await renderApp({ route: "/settings", server });
  await pressButton("Sign out");
  await pressDialogButton("Sign out");
  await advanceTime(0);

  expect(downloadedFile.exists).toBe(false);
});

test("a version that was opened once opens again without a connection", async () => {
  const { pressButton } = await renderApp({ route: "/file/file-1", ...PROPOSAL_ROWS });
  await pressButton("Open");
  await screen.findByText(/On this device/);
  mockDownloads(() => Promise.reject(new Error("Network request failed")));
  jest.mocked(shareAsync).mockClear();
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  await pressButton("Open");
  await advanceTime(0);

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Proposal\.pdf$/);
});

test("a file that waits to upload can be opened", async () => {
  const { user, pressButton, setOnline } = await renderApp({ route: "/files" });
  await setOnline(false);
  await pickFile(user, "Upload a file", { name: "Plan.pdf" });

  await pressButton("Open Plan.pdf");
  await advanceTime(0);

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Plan\.pdf$/);
});

test("cancelling a waiting upload asks first", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, pressButton, setOnline } = await renderApp({ route: "/files" });
  await setOnline(false);
  await pickFile(user, "Upload a file", { name: "Plan.pdf" });

  await pressButton("Cancel the upload of Plan.pdf");
  await pressDialogButton("Cancel");
  await advanceTime(0);

  expect(screen.getByText("Plan.pdf")).toBeOnTheScreen();
});

test("a running upload shows how much of it is sent", async () => {
  jest.spyOn(File.prototype, "upload").mockImplementation((_url, options) => {
    options?.onProgress?.({ bytesSent: 1024, totalBytes: 4096 });
    return new Promise(() => {});
  });
  const { user } = await renderApp({ route: "/files" });

  await pickFile(user, "Upload a file", { name: "Plan.pdf", sizeBytes: 4096 });

  expect(await screen.findByText("Uploading · 1 KB of 4 KB")).toBeOnTheScreen();
});

test("a version is shared with its own extension", async () => {
  const fileVersions = [buildFileVersion({ extension: ".docx" })];
  const { pressButton } = await renderApp({
    route: "/file/file-1",
    ...PROPOSAL_ROWS,
    fileVersions,
  });

  await pressButton("Download version 1");
  await advanceTime(0);

  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Proposal\.docx$/);
});

test("an oversized file is rejected with its limit before it is sent", async () => {
  const upload = mockUploadResponse({});
  const { user } = await renderApp({ route: "/files" });

  await pickFile(user, "Upload a file", { name: "Film.mov", sizeBytes: 51 * 1024 ** 2 });

  expect(await screen.findByText("This file is larger than the limit of 50 MB.")).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

test("says so when the device cannot store the picked file", async () => {
  jest.spyOn(File.prototype, "move").mockRejectedValueOnce(new Error("No space left on device"));
  const { user } = await renderApp({ route: "/files" });

  await pickFile(user, "Upload a file", { name: "Plan.pdf" });

  expect(await screen.findByText(/Couldn't save on this device/)).toBeOnTheScreen();
});

test.each([
  ["Keep both", "Proposal (2).pdf"],
  ["New version", /^Version 2/],
])("answering %s for an existing name shows %s", async (choice, expectedText) => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, server } = await renderApp({ route: "/files", ...PROPOSAL_ROWS });
  acceptUploads(server);

  await pickFile(user, "Upload a file", { name: "Proposal.pdf" });
  await pressDialogButton(choice);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the question about an existing name names the task that has the file", async () => {
  const { getDialog } = spyOnDialogs();
  const { user } = await renderApp({
    route: "/files",
    ...PROPOSAL_ROWS,
    tasks: [buildTask({ id: "task-1", title: "Pitch to Acme" })],
    fileLinks: [buildFileLink()],
  });

  await pickFile(user, "Upload a file", { name: "Proposal.pdf" });

  expect(getDialog().message).toContain("attached to “Pitch to Acme”");
});

test("a rejected upload shows its reason until a retry succeeds", async () => {
  mockUploadResponse({ code: "storage_quota_exceeded", detail: "" }, 413);
  const { user, pressButton, server } = await renderApp({
    route: "/file/file-1",
    ...PROPOSAL_ROWS,
  });
  await pickFile(user, "New version", { name: "Proposal.pdf" });
  expect(await screen.findByText(/doesn't fit in your 100 MB/)).toBeOnTheScreen();

  acceptUploads(server);
  await pressButton("Retry");

  expect(await screen.findByText("Version 2")).toBeOnTheScreen();
});

test("sign-out warns about an upload that waited through a restart", async () => {
  const { getDialog } = spyOnDialogs();
  const { user, pressButton, server, setOnline, unmount } = await renderApp({ route: "/files" });
  await setOnline(false);
  await pickFile(user, "Upload a file", { name: "Plan.pdf" });
  unmount();

  await renderApp({ route: "/settings", server });
  await pressButton("Sign out");

  expect(getDialog().message).toBe("1 file hasn't been uploaded yet and will be discarded.");
});

test("a stored file can be attached on Task detail", async () => {
  const tasks = [buildTask({ id: "task-1" })];
  const { user, pressButton, server } = await renderApp({
    route: "/task/task-1",
    tasks,
    ...PROPOSAL_ROWS,
  });

  await pressButton("Attach a file");
  await user.press(await screen.findByText("From your Daybranch files"));
  await user.press(await screen.findByText("Proposal.pdf"));
  await advanceTime(0);

  expect(server.listRows("fileLinks")).toMatchObject([{ fileId: "file-1", taskId: "task-1" }]);
});

test("deleting a file asks first", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user, pressButton, server } = await renderApp({
    route: "/file/file-1",
    ...PROPOSAL_ROWS,
  });
  await pressButton("More actions");
  await user.press(await screen.findByText("Delete file"));
  expect(server.getRow("files", "file-1")?.deletedAt).toBeNull();

  await pressDialogButton("Delete");
  await advanceTime(0);

  expect(server.getRow("files", "file-1")?.deletedAt).toEqual(expect.any(String));
});

test("an assignee can open a file but not change it", async () => {
  const files = [buildFile({ id: "file-1", ownerId: "user-2" })];
  await renderApp({ route: "/file/file-1", ...PROPOSAL_ROWS, files });

  expect(await screen.findByRole("button", { name: "Open" })).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /New version|Link a task|More actions/ }),
  ).not.toBeOnTheScreen();
});

test("a refused camera permission leads to the system's settings", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  const { pressButton } = await renderApp({ route: "/files" });

  await pressButton("Upload a file");
  await pressButton("Take a photo");
  await pressButton("Settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});
