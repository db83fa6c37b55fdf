import { randomUUID } from "node:crypto";

import { type Account, openAccount } from "@/data/account/account";
import { isRejected } from "@/data/queue/pending-change";
import type { Action } from "@/domain/changes/changes";

import { FakeFileTransport, MemoryFileStorage } from "../memory-files";
import { MemoryStorage } from "../memory-storage";

/** What happens to a request. After "crash", the app dies before it reads the response. */
type Fault = "offline" | "serverError" | "lostResponse" | "crash";

/** A change that the server applied, with bounds on the timestamp that it merged it under. */
export type AppliedChange = {
  table: string;
  rowId: string;
  op: string;
  payload: Record<string, any>;
  earliestMs: number;
  latestMs: number;
};

type DeviceOptions = {
  apiUrl: string;
  user: { id: string; token: string };
  /** Filled from the server's responses, including those that the app never sees. */
  appliedChanges: Map<string, AppliedChange>;
};

/** The app's real store and sync engine, on in-memory storage and a network that can fail. */
export class SimulatedDevice {
  account!: Account;
  clockSkewMs = 0;
  readonly committedChangeIds = new Set<string>();
  private readonly keyValueStorage = new MemoryStorage();
  private readonly cacheStorage = new MemoryStorage();
  private faults: (Fault | null)[] = [];
  private hasCrashed = false;

  constructor(readonly options: DeviceOptions) {}

  get tables() {
    return this.account.store.state.getState().tables;
  }

  /** Drops everything in memory and opens the account from storage. */
  async restartApp() {
    const { apiUrl, user } = this.options;
    this.account?.close();
    this.hasCrashed = false;
    this.account = await openAccount({
      session: { token: user.token, userId: user.id },
      server: { url: apiUrl, fetch: (request) => this.sendRequest(request) },
      device: {
        keyValueStorage: this.keyValueStorage,
        cacheStorage: this.cacheStorage,
        fileStorage: new MemoryFileStorage(),
        fileTransport: new FakeFileTransport(),
        createId: randomUUID,
        getTimeMs: () => Date.now() + this.clockSkewMs,
      },
    });
  }

  async commitAction(action: Action) {
    await this.account.store.commitAction(action);
    this.account.store.queue.forEach((change) => this.committedChangeIds.add(change.id));
  }

  /** Runs one sync cycle, whose nth request meets the nth element of `faults`. */
  async runCycle(faults: (Fault | null)[] = []) {
    this.faults = [...faults];
    await this.account.engine.requestSync();
    if (this.hasCrashed) {
      await this.restartApp();
    }
  }

  /** Discards rejected changes one at a time, as a user would, and sends those behind them. */
  async discardRejections() {
    let rejectedChange = this.account.store.queue.find(isRejected);
    while (rejectedChange) {
      await this.account.store.discardChange(rejectedChange.id);
      await this.runCycle();
      rejectedChange = this.account.store.queue.find(isRejected);
    }
  }

  private async sendRequest(request: Request) {
    const fault = this.faults.shift();
    if (fault === "offline") {
      throw new TypeError("Network request failed");
    }
    if (fault === "serverError") {
      return new Response("Bad gateway", { status: 502 });
    }
    const response =
      request.method === "POST" ? await this.sendPush(request) : await fetch(request);
    this.hasCrashed = fault === "crash";
    if (fault) {
      throw new TypeError("The response was lost");
    }
    return response;
  }

  private async sendPush(request: Request) {
    const { changes } = await request.clone().json();
    const sentAtMs = Date.now();
    const response = await fetch(request);
    const { rejectedChanges = changes } = await response.clone().json();
    const rejectedIds = new Set(rejectedChanges.map(({ id }) => id));

    const { appliedChanges } = this.options;
    for (const change of changes) {
      if (!rejectedIds.has(change.id) && !appliedChanges.has(change.id)) {
        // The server lowers a future timestamp to the time at which the change arrives.
        const updatedAtMs = Date.parse(change.payload.updatedAt);
        appliedChanges.set(change.id, {
          ...change,
          earliestMs: Math.min(updatedAtMs, sentAtMs),
          latestMs: Math.min(updatedAtMs, Date.now()),
        });
      }
    }
    return response;
  }
}
