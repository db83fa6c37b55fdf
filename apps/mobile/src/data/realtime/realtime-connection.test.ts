import { MemoryServer } from "@/test/memory-server";

import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  RealtimeConnection,
} from "./realtime-connection";

beforeEach(() => jest.useFakeTimers());

function openConnection() {
  const server = new MemoryServer();
  const handlers = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const connection = new RealtimeConnection({ server: server.connection, token: "t", ...handlers });
  connection.connect();
  server.socket.emitOpen();
  return { server, connection, ...handlers };
}

test("sends the token as the first frame and not in the address", () => {
  const { server } = openConnection();

  expect(server.socket).toMatchObject({
    url: "ws://localhost/api/ws",
    sentFrames: [{ token: "t" }],
  });
});

test.each(["ready", "message", "task_changed", "member_joined"])("reports a %s frame", (type) => {
  const { server, onEvent } = openConnection();

  server.socket.emitFrame({ type });

  expect(onEvent).toHaveBeenCalledTimes(1);
});

test("does not report a pong frame", () => {
  const { server, onEvent } = openConnection();

  server.socket.emitFrame({ type: "pong" });

  expect(onEvent).not.toHaveBeenCalled();
});

test("doubles the reconnect delay after each failure, up to 30 s", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { server } = openConnection();

  const delaysMs = Array.from({ length: 7 }, () => {
    const startMs = Date.now();
    server.socket.emitClose();
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  });
  jest.restoreAllMocks();

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("replaces a socket that does not answer a ping", () => {
  const { server } = openConnection();
  server.socket.emitFrame({ type: "ready" });

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 1000);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("reports a revoked token", () => {
  const { server, onUnauthorized } = openConnection();

  server.socket.emitClose(4401);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("does not reconnect after disconnect", () => {
  const { server, connection } = openConnection();
  server.socket.emitClose();

  connection.disconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(server.sockets).toHaveLength(1);
});
