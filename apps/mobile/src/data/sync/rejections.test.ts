import { createRow, updateRow } from "@/domain/changes/changes";
import { buildTask } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks, openTestAccount } from "@/test/test-account";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

/** Queues a create of task "a" that the server rejects, an edit of it, and a create of "b". */
async function setUpRejectedCreate() {
  const device = createTestDevice();
  const server = new MemoryServer();
  server.getRejectionReason = ({ rowId }) => (rowId === "a" ? "open_task_limit" : undefined);
  const account = await openTestAccount(server, device);
  await account.commitAction(() => [
    createRow("tasks", "a", { title: "A" }),
    updateRow("tasks", "a", { priority: 1 }),
    createRow("tasks", "b", { title: "B" }),
  ]);
  await account.engine.requestSync();
  server.getRejectionReason = () => undefined;
  return { device, server, account, rejectedId: account.store.queue[0].id };
}

test("a rejected create stays visible with its later edit", async () => {
  const { account } = await setUpRejectedCreate();

  expect(getVisibleTasks(account).get("a")).toMatchObject({ title: "A", priority: 1 });
});

test("only changes to the rejected row wait", async () => {
  const { account, server } = await setUpRejectedCreate();

  await account.engine.requestSync();

  expect(server.listRows("tasks")).toMatchObject([{ id: "b" }]);
});

test("a rejection survives a restart", async () => {
  const { device, server } = await setUpRejectedCreate();

  const restartedAccount = await openTestAccount(server, device);

  expect(restartedAccount.store.queue[0].rejection).toEqual({ reason: "open_task_limit" });
});

test("a retry sends the rejected change and those behind it", async () => {
  const { account, server, rejectedId } = await setUpRejectedCreate();

  await account.store.changeQueue.clearRejections([rejectedId]);
  await account.engine.requestSync();

  expect(server.getRow("tasks", "a")).toMatchObject({ title: "A", priority: 1 });
});

test("retrying a create also retries a subtask that was rejected for its missing parent", async () => {
  const { account, server, rejectedId } = await setUpRejectedCreate();
  server.getRejectionReason = ({ payload }) =>
    payload.parentId && !server.getRow("tasks", payload.parentId) ? "not_found" : undefined;
  await account.commitAction(() => [createRow("tasks", "a1", { title: "A1", parentId: "a" })]);
  await account.engine.requestSync();

  await account.store.changeQueue.clearRejections([rejectedId]);
  await account.engine.requestSync();

  expect(server.getRow("tasks", "a1")).toMatchObject({ parentId: "a" });
});

test("retrying many changes updates the store once", async () => {
  const server = new MemoryServer();
  server.getRejectionReason = () => "open_task_limit";
  const { store, engine } = await openTestAccount(server);
  await store.commitAction(() =>
    ["a", "b", "c"].map((id) => createRow("tasks", id, { title: id })),
  );
  await engine.requestSync();
  const listener = jest.fn();
  store.state.subscribe(listener);

  await store.changeQueue.clearRejections(store.queue.map(({ id }) => id));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("discarding a create discards the later changes to its row", async () => {
  const { account, rejectedId } = await setUpRejectedCreate();

  await account.store.changeQueue.discardChanges([rejectedId]);

  expect(account.store.queue).toEqual([]);
});

test("discarding an edit shows the server's value again", async () => {
  const server = new MemoryServer({ tasks: [buildTask({ id: "a", title: "Original" })] });
  server.getRejectionReason = () => "forbidden";
  const account = await openTestAccount(server);
  await account.commitAction(() => [updateRow("tasks", "a", { title: "Edited" })]);
  await account.engine.requestSync();

  await account.store.changeQueue.discardChanges([account.store.queue[0].id]);

  expect(getVisibleTasks(account).get("a")?.title).toBe("Original");
});

test("a create that one browser tab discards is not sent as an edit by another", async () => {
  const { device, server, account, rejectedId } = await setUpRejectedCreate();
  const otherTab = await openTestAccount(server, device);

  await account.store.changeQueue.discardChanges([rejectedId]);
  await otherTab.store.changeQueue.reloadChanges();
  await otherTab.engine.requestSync();

  expect(server.getRow("tasks", "a")).toBeUndefined();
});
