import type { Account } from "@/data/account/account";
import { StorageWriteError } from "@/data/storage/record-store";
import { createRow } from "@/domain/changes/changes";
import type { UploadRequest } from "@/platform/files/types";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, openTestAccount } from "@/test/test-account";

import type { UploadTarget } from "./pending-upload";
import { STALL_TIMEOUT_MS } from "./uploader";

const FILE = { uri: "file:///picked", name: "Plan.pdf", mimeType: "application/pdf", sizeBytes: 9 };
const ACCEPTED = { status: 200, body: "{}" };
const FIRST_RETRY_DELAY_MS = 5000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

async function setUpAccount() {
  const server = new MemoryServer();
  const device = createTestDevice();
  const account = await openTestAccount(server, device);
  await jest.advanceTimersByTimeAsync(0);
  return { server, device, account, transport: device.fileTransport };
}

async function syncAndUpload(account: Account) {
  await account.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);
}

async function addUpload(account: Account, target: Partial<UploadTarget> = {}) {
  await account.uploadQueue.addUpload(FILE, { fileId: "file-1", taskId: null, ...target });
  const upload = account.uploadQueue.uploads.at(-1)!;
  await syncAndUpload(account);
  return upload;
}

function buildErrorResponse(status: number, code: string) {
  return { status, body: JSON.stringify({ code, detail: code }) };
}

function waitForAbort({ signal }: UploadRequest) {
  return new Promise<never>((_, reject) => signal!.addEventListener("abort", reject));
}

test("an accepted upload leaves the queue with its content", async () => {
  const { account } = await setUpAccount();

  const upload = await addUpload(account);

  expect(account.uploadQueue.uploads).toEqual([]);
  expect(await account.uploadQueue.getContent(upload)).toBeNull();
});

test("a draft is not sent", async () => {
  const { account, transport } = await setUpAccount();

  await addUpload(account, { isDraft: true });

  expect(transport.uploadRequests).toEqual([]);
});

test("an upload waits while the device is offline", async () => {
  const { account, server, transport } = await setUpAccount();
  server.isReachable = false;

  await addUpload(account);

  expect(transport.uploadRequests).toEqual([]);
  expect(account.uploadQueue.uploads).toMatchObject([{ name: "Plan.pdf", failure: null }]);
});

test("an interrupted upload resumes after a restart with the same uploadId", async () => {
  const { account, server, device, transport } = await setUpAccount();
  transport.answerUpload = waitForAbort;
  const { id } = await addUpload(account);
  account.close();

  transport.answerUpload = async () => ACCEPTED;
  await syncAndUpload(await openTestAccount(server, device));

  expect(transport.uploadRequests.map(({ fields }) => fields?.uploadId)).toEqual([id, id]);
});

test.each([
  ["a proxy's error page", { status: 502, body: "<html>" }],
  ["a server error", buildErrorResponse(500, "internal_error")],
])("an upload is retried after %s", async (_, response) => {
  const { account, transport } = await setUpAccount();
  transport.answerUpload = async () => response;
  await addUpload(account);

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(transport.uploadRequests).toHaveLength(2);
});

test("a stalled upload is retried", async () => {
  const { account, transport } = await setUpAccount();
  transport.answerUpload = waitForAbort;
  await addUpload(account);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(transport.uploadRequests).toHaveLength(2);
});

test("an unanswered upload does not block another file", async () => {
  const { account, transport } = await setUpAccount();
  transport.answerUpload = async ({ url }) =>
    url.includes("file-1") ? { status: 502, body: "" } : ACCEPTED;
  await addUpload(account, { fileId: "file-1" });

  await addUpload(account, { fileId: "file-2" });

  expect(account.uploadQueue.uploads).toMatchObject([{ fileId: "file-1" }]);
});

test.each([
  [413, "storage_quota_exceeded"],
  [507, "server_storage_full"],
])("an upload refused with %d %s keeps its reason and is not sent again", async (status, code) => {
  const { account, server, device, transport } = await setUpAccount();
  transport.answerUpload = async () => buildErrorResponse(status, code);
  await addUpload(account);
  account.close();

  const restartedAccount = await openTestAccount(server, device);
  await syncAndUpload(restartedAccount);

  expect(restartedAccount.uploadQueue.uploads).toMatchObject([{ failure: code }]);
  expect(transport.uploadRequests).toHaveLength(1);
});

test("retrying a version of a deleted file uploads it as a new file", async () => {
  const { account, transport } = await setUpAccount();
  transport.answerUpload = async ({ url }) =>
    url.includes("file-1") ? buildErrorResponse(404, "not_found") : ACCEPTED;
  await addUpload(account, { fileId: "file-1" });

  await account.uploadQueue.clearFailure(account.uploadQueue.uploads[0]!);
  await syncAndUpload(account);

  expect(account.uploadQueue.uploads).toEqual([]);
});

test("removing an upload aborts its transfer", async () => {
  const { account, transport } = await setUpAccount();
  transport.answerUpload = waitForAbort;
  const { id } = await addUpload(account);

  await account.uploadQueue.removeUpload(id);

  expect(transport.uploadRequests[0]!.signal!.aborted).toBe(true);
});

describe("an upload for a task that the server rejected", () => {
  async function setUpRejectedTask() {
    const { account, server, transport } = await setUpAccount();
    server.getRejectionReason = () => "open_task_limit";
    await account.commitAction(() => [createRow("tasks", "task-1", { title: "Draft" })]);
    await addUpload(account, { taskId: "task-1" });
    server.getRejectionReason = () => undefined;
    return { account, transport, changeId: account.store.queue[0]!.id };
  }

  test("waits for the task", async () => {
    const { transport } = await setUpRejectedTask();

    expect(transport.uploadRequests).toEqual([]);
  });

  test("is attached once the task is accepted", async () => {
    const { account, transport, changeId } = await setUpRejectedTask();

    await account.store.changeQueue.clearRejections([changeId]);
    await syncAndUpload(account);

    expect(transport.uploadRequests).toMatchObject([{ fields: { taskId: "task-1" } }]);
  });

  test("is sent without a link once the task is discarded", async () => {
    const { account, transport, changeId } = await setUpRejectedTask();

    await account.store.changeQueue.discardChanges([changeId]);
    await syncAndUpload(account);

    expect(transport.uploadRequests[0]!.fields).not.toHaveProperty("taskId");
  });
});

test("an upload waits for its comment that the server rejected", async () => {
  const { account, server, transport } = await setUpAccount();
  server.getRejectionReason = () => "not_found";
  await account.commitAction(() => [
    createRow("comments", "comment-1", { taskId: "task-1", body: "Done", fileIds: ["file-1"] }),
  ]);

  await addUpload(account, { taskId: "task-1" });

  expect(transport.uploadRequests).toEqual([]);
});

test("an upload that cannot be stored throws and leaves no file", async () => {
  const { account, device } = await setUpAccount();
  device.keyValueStorage.remainingWriteCount = 0;

  await expect(addUpload(account)).rejects.toThrow(StorageWriteError);

  expect(device.fileStorage.urisByPath.size).toBe(0);
});

test("an upload whose bytes are gone fails visibly", async () => {
  const { account, server, device } = await setUpAccount();
  server.isReachable = false;
  await addUpload(account);
  device.fileStorage.urisByPath.clear();

  server.isReachable = true;
  await syncAndUpload(account);

  expect(account.uploadQueue.uploads).toMatchObject([{ failure: "content_missing" }]);
});

test("an upload that another browser tab finished is not sent again", async () => {
  const { account, server, device, transport } = await setUpAccount();
  server.isReachable = false;
  await addUpload(account);
  server.isReachable = true;
  await syncAndUpload(await openTestAccount(server, device));

  await account.uploadQueue.reloadUploads();
  await syncAndUpload(account);

  expect(transport.uploadRequests).toHaveLength(1);
  expect(account.uploadQueue.uploads).toEqual([]);
});

test("removing the user's data removes the waiting uploads", async () => {
  const { account, server, device } = await setUpAccount();
  server.isReachable = false;
  await addUpload(account);

  account.close();
  await account.removeStoredData();

  expect(device.keyValueStorage.values.size).toBe(0);
  expect(device.fileStorage.urisByPath.size).toBe(0);
});
