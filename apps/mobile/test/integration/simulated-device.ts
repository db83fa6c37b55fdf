import { randomUUID } from "node:crypto";

import { type Account, openAccount } from "@/data/account/account";
import { isRejected } from "@/data/queue/pending-change";
import type { Action } from "@/domain/changes/changes";

import { FakeFileTransport, MemoryFileStorage } from "../memory-files";
import { MemoryStorage } from "../memory-storage";

/** The fault injected into a request. "crash" terminates the app before it reads the response. */
type Fault = "offline" | "serverError" | "lostResponse" | "crash";

/** A change that the server applied, with the bounds of its merge timestamp. */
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
  /** Populated from the server's responses, including those that the app never receives. */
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

  /** Discards the in-memory state and reopens the account from storage. */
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

  /** Runs one sync cycle, injecting `faults[n]` into its nth request. */
  async runCycle(faults: (Fault | null)[] = []) {
    this.faults = [...faults];
    await this.account.engine.requestSync();
    if (this.hasCrashed) {
      await this.restartApp();
    }
  }

  /** Discards rejected changes one at a time, and pushes the changes that they blocked. */
  async discardRejections() {
    let rejectedChange = this.account.store.queue.find(isRejected);
    while (rejectedChange) {
      await this.account.store.changeQueue.discardChanges([rejectedChange.id]);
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
    const isPush = request.method === "POST" && request.url.endsWith("/sync");
    const response = isPush ? await this.sendPush(request) : await fetch(request);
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
        // The server clamps a future timestamp to the time at which it receives the change.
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
