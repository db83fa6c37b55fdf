import { noop } from "es-toolkit";

import { REQUEST_TIMEOUT_MS } from "@/api/client";
import { MS_PER_SECOND } from "@/lib/time";
import { createErrorResponse, MemoryServer } from "@/test/memory-server";
import { openTestAccount } from "@/test/test-account";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));
afterEach(() => jest.restoreAllMocks());

async function setUpEngine() {
  const server = new MemoryServer();
  const { engine, store } = await openTestAccount(server);
  const logError = jest.spyOn(console, "error").mockImplementation(noop);
  const throwInNextPull = (error: Error) =>
    jest.spyOn(store.cache, "applyPage").mockImplementationOnce(() => {
      throw error;
    });
  return { server, engine, logError, throwInNextPull };
}

test("a request that outlasts the timeout counts as unreachable", async () => {
  const { server, engine } = await setUpEngine();
  server.delayMs = 2 * REQUEST_TIMEOUT_MS;

  void engine.requestSync();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(engine.state.getState()).toMatchObject({ failure: "unreachable", isSyncing: false });
});

test("a connection loss reported during a successful cycle counts as unreachable", async () => {
  const { engine } = await setUpEngine();

  const cycle = engine.requestSync();
  engine.markOffline();
  await cycle;

  expect(engine.state.getState().failure).toBe("unreachable");
});

test.each([
  [429, "server"],
  [500, "server"],
  [502, "unreachable"],
  [504, "unreachable"],
])("a proxy's HTTP %d is the failure %s", async (status, expectedFailure) => {
  const { server, engine } = await setUpEngine();
  server.failureStatus = status;

  await engine.requestSync();

  expect(engine.state.getState().failure).toBe(expectedFailure);
});

test.each([
  [500, "internal_error", "server"],
  [503, "service_unavailable", "unreachable"],
])("the API's HTTP %d %s is the failure %s", async (status, code, expectedFailure) => {
  const { server, engine } = await setUpEngine();
  server.setRoute("GET /sync", () => createErrorResponse(status, code));

  await engine.requestSync();

  expect(engine.state.getState().failure).toBe(expectedFailure);
});

test("a captive portal's page counts as unreachable", async () => {
  const { server, engine } = await setUpEngine();
  const headers = { "Content-Type": "text/html; charset=utf-8" };
  server.setRoute("GET /sync", () => new Response("<h1>Wi-Fi login</h1>", { headers }));

  await engine.requestSync();

  expect(engine.state.getState().failure).toBe("unreachable");
});

test("an exception in the app is an unexpected failure", async () => {
  const { engine, throwInNextPull } = await setUpEngine();
  throwInNextPull(new TypeError("rows is undefined"));

  await engine.requestSync();

  expect(engine.state.getState().failure).toBe("unexpected");
});

test("only an unexpected error is logged", async () => {
  const { server, engine, logError, throwInNextPull } = await setUpEngine();
  const error = new TypeError("rows is undefined");
  throwInNextPull(error);

  await engine.requestSync();
  server.failureStatus = 500;
  await engine.requestSync();

  expect(logError.mock.calls).toEqual([[expect.any(String), error]]);
});

test("a successful retry clears a server failure", async () => {
  const { server, engine } = await setUpEngine();
  server.failureStatus = 500;
  await engine.requestSync();

  server.failureStatus = null;
  await jest.advanceTimersByTimeAsync(5 * MS_PER_SECOND);

  expect(engine.state.getState().failure).toBeNull();
});
