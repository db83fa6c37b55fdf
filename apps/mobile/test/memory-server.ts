import { mapValues } from "es-toolkit";

import type { ServerConnection } from "@/api/client";
import { EMPTY_ROWS, TABLE_NAMES } from "@/data/cache/server-rows";
import { applyChangeToRow } from "@/domain/changes/apply-changes";
import type { Row, Schemas, TableName } from "@/domain/tables/rows";

import { buildTables, createTestId, type TestData, USER_ID } from "./builders";
import { FakeSocket } from "./fake-socket";

type Change = Schemas["PushRequest"]["changes"][number];
type RejectionReason = Schemas["RejectedChange"]["reason"];
type Entry = { table: TableName; rowId: string; row: Row | undefined; version: number };
type RecordedRequest = { route: string; query: URLSearchParams; body: any };
type RouteHandler = (request: RecordedRequest) => unknown;

export const TEST_TOKEN = "test-token";

export function createErrorResponse(status: number, code: Schemas["ErrorBody"]["code"]) {
  return new Response(JSON.stringify({ code, detail: code }), { status });
}

/** An in-memory fake of the API, without business rules. It can fail, delay or reject requests. */
export class MemoryServer {
  readonly requests: RecordedRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  /** While set, every request gets this status and a proxy's error page. */
  failureStatus: number | null = null;
  /** While true, requests take effect but their responses are lost. */
  dropsResponses = false;
  delayMs = 0;
  pageSize = 1000;
  databaseEpoch = "epoch-1";
  getRejectionReason: (change: Change) => RejectionReason | undefined = () => undefined;

  readonly connection: ServerConnection = {
    url: "http://localhost/api",
    fetch: (request, options) => this.handleRequest(request, options.signal),
    createSocket: (url) => {
      this.sockets.push(new FakeSocket(url));
      return this.socket as unknown as WebSocket;
    },
  };

  private version = 0;
  private readonly entries = new Map<string, Entry>();
  private readonly appliedChangeIds = new Set<string>();
  private readonly handlers = new Map<string, RouteHandler>([
    ["GET /sync", ({ query }) => this.pullRows(Number(query.get("since")))],
    ["POST /sync", ({ body }) => this.pushChanges(body)],
    ["POST /auth/signup", () => ({ token: TEST_TOKEN, user: this.getRow("users", USER_ID) })],
    ["POST /auth/signin", () => ({ token: TEST_TOKEN, user: this.getRow("users", USER_ID) })],
    ["POST /auth/signout", () => undefined],
  ]);

  constructor(data: TestData = {}) {
    this.storeRows(data);
  }

  /** The socket that the app opened last. */
  get socket() {
    return this.sockets.at(-1)!;
  }

  /** Mocks `route`, such as "POST /teams". `handler` returns a JSON body or a `Response`. */
  setRoute(route: string, handler: RouteHandler) {
    this.handlers.set(route, handler);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  getRow<Name extends TableName>(table: Name, rowId: string) {
    return this.entries.get(`${table}/${rowId}`)?.row as Row<Name> | undefined;
  }

  listRows<Name extends TableName>(table: Name) {
    const entries = [...this.entries.values()].filter((entry) => entry.table === table);
    return entries.flatMap((entry) => entry.row ?? []) as Row<Name>[];
  }

  /** Writes `row` as another device would, and sends the socket event. */
  putRow<Name extends TableName>(table: Name, row: Row<Name>) {
    this.storeRow(table, row.id, row);
    this.socket?.emitFrame({ type: "row_changed", id: row.id });
  }

  /** Revokes the user's access to a row, and sends the socket event. */
  removeRow(table: TableName, rowId: string) {
    this.storeRow(table, rowId, undefined);
    this.socket?.emitFrame({ type: "row_changed", id: rowId });
  }

  /** Replaces all rows with `data`, under a new epoch. */
  restoreBackup(data: TestData) {
    this.databaseEpoch = createTestId();
    this.entries.clear();
    this.appliedChangeIds.clear();
    this.storeRows(data);
  }

  private storeRows(data: TestData) {
    const tables = buildTables(data);
    for (const table of TABLE_NAMES) {
      tables[table].values().forEach((row) => this.storeRow(table, row.id, row));
    }
  }

  private storeRow(table: TableName, rowId: string, row: Row | undefined) {
    this.version += 1;
    this.entries.set(`${table}/${rowId}`, { table, rowId, row, version: this.version });
  }

  private async handleRequest(request: Request, signal?: AbortSignal | null) {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname.replace("/api", "")}`;
    const text = await request.text();
    const recordedRequest = { route, query: url.searchParams, body: text && JSON.parse(text) };
    this.requests.push(recordedRequest);

    if (this.delayMs > 0) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, this.delayMs);
        signal?.addEventListener("abort", reject);
      });
    }
    if (!this.isReachable) {
      throw new TypeError("Network request failed");
    }
    if (this.failureStatus) {
      return new Response("<html>Proxy error</html>", { status: this.failureStatus });
    }

    const handler = this.handlers.get(route) ?? (() => createErrorResponse(404, "not_found"));
    const result = await handler(recordedRequest);
    if (this.dropsResponses) {
      throw new TypeError("Network request failed");
    }
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }

  private pushChanges({ changes, databaseEpoch }: Schemas["PushRequest"]) {
    if (databaseEpoch && databaseEpoch !== this.databaseEpoch) {
      return createErrorResponse(409, "database_restored");
    }
    const rejectedChanges: { id: string; rowId: string; reason: RejectionReason }[] = [];
    for (const change of changes.filter(({ id }) => !this.appliedChangeIds.has(id))) {
      const isBlocked = rejectedChanges.some(({ rowId }) => rowId === change.rowId);
      const reason = isBlocked ? "blocked" : this.getRejectionReason(change);
      if (reason) {
        rejectedChanges.push({ id: change.id, rowId: change.rowId, reason });
      } else {
        this.applyChange(change);
      }
    }
    return { rejectedChanges };
  }

  private applyChange({ id, table, rowId, op, payload }: Change) {
    const { updatedAt, ...fields } = payload;
    const change = { kind: op === "delete" ? "delete" : "create", table, rowId, fields, updatedAt };
    const author = this.getRow("users", USER_ID)!;
    this.storeRow(table, rowId, applyChangeToRow(this.getRow(table, rowId), change, author));
    this.appliedChangeIds.add(id);
  }

  private pullRows(sinceVersion: number) {
    const entries = [...this.entries.values()]
      .filter((entry) => entry.version > sinceVersion)
      .sort((first, second) => first.version - second.version);
    const page = entries.slice(0, this.pageSize);
    return {
      cursor: String(page.at(-1)?.version ?? sinceVersion),
      hasMore: entries.length > page.length,
      remainingCount: entries.length - page.length,
      serverTime: new Date().toISOString(),
      databaseEpoch: this.databaseEpoch,
      rows: mapValues(EMPTY_ROWS, (_, table) =>
        page.flatMap((entry) => (entry.table === table && entry.row ? entry.row : [])),
      ),
      removedRows: page.filter(({ row }) => !row).map(({ table, rowId }) => ({ table, rowId })),
    };
  }
}
