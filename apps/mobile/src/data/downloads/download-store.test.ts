import { buildFile, buildFileVersion } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, openTestAccount } from "@/test/test-account";

const VERSION = buildFileVersion({ fileId: "file-1" });
const DOWNLOADED_URI = "file:///downloaded";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

async function setUpAccount() {
  const files = [buildFile({ id: "file-1" })];
  const server = new MemoryServer({ files, fileVersions: [VERSION] });
  const device = createTestDevice();
  const downloadFile = jest
    .spyOn(device.fileTransport, "downloadFile")
    .mockResolvedValue({ uri: DOWNLOADED_URI });
  return { server, device, downloadFile, account: await openTestAccount(server, device) };
}

test("a version that was downloaded opens offline after a restart", async () => {
  const { account, server, device, downloadFile } = await setUpAccount();
  await account.downloads.getVersionUri(VERSION);
  account.close();

  server.isReachable = false;
  downloadFile.mockRejectedValue(new Error("Network request failed"));
  const { downloads } = await openTestAccount(server, device);

  expect(await downloads.getVersionUri(VERSION)).toBe(DOWNLOADED_URI);
});

test("a version that this device uploaded opens without a download", async () => {
  const { account, device } = await setUpAccount();
  device.fileTransport.answerUpload = async () => ({ status: 200, body: JSON.stringify(VERSION) });
  const file = { uri: "file:///picked", name: "Plan.pdf", mimeType: "text/plain", sizeBytes: 9 };

  await account.uploadQueue.addUpload(file, { fileId: "file-1", taskId: null });
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.downloads.getVersionUri(VERSION)).toBe(file.uri);
});

test("a version opens even if the device has no room to keep it", async () => {
  const { account, device } = await setUpAccount();
  jest.spyOn(device.fileStorage, "storeFile").mockRejectedValue(new Error("Quota exceeded"));

  expect(await account.downloads.getVersionUri(VERSION)).toBe(DOWNLOADED_URI);
});

test("a version leaves the device when the user can no longer see it", async () => {
  const { account, server, device } = await setUpAccount();
  await account.downloads.getVersionUri(VERSION);

  server.removeRow("fileVersions", VERSION.id);
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.fileStorage.urisByPath.size).toBe(0);
});

test("sign-out removes the stored versions", async () => {
  const { account, device } = await setUpAccount();
  await account.downloads.getVersionUri(VERSION);

  await account.removeStoredData();

  expect(device.fileStorage.urisByPath.size).toBe(0);
});

test("a download that ends after sign-out is not stored", async () => {
  const { account, device, downloadFile } = await setUpAccount();
  downloadFile.mockImplementation(async () => {
    await account.removeStoredData();
    return { uri: DOWNLOADED_URI };
  });

  await account.downloads.getVersionUri(VERSION);

  expect(device.fileStorage.urisByPath.size).toBe(0);
});
