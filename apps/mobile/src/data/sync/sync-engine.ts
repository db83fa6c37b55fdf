import { clamp, debounce, differenceBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { type ApiClient, unwrapResponse } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { countRowUpdates } from "@/data/cache/server-rows";
import type { Rejection } from "@/data/queue/pending-change";
import type { LocalStore } from "@/data/store/local-store";
import type { Schemas } from "@/domain/tables/rows";
import { MS_PER_SECOND } from "@/lib/time";

import { buildPushRequest, selectBatch } from "./batch";
import { RetryTimer } from "./retry-timer";
import { classifyError, logUnexpectedError, type SyncFailure } from "./sync-failure";

export const CACHE_SAVE_DELAY_MS = 3 * MS_PER_SECOND;

export type EngineState = {
  /** Set by a failed cycle or a lost connection, and cleared by a successful cycle. */
  failure: SyncFailure | null;
  isSyncing: boolean;
  /** The fraction of the running pull that has arrived, from 0 to 1. */
  pullProgress: number;
  /** The number of `databaseEpoch` changes that this engine has detected. */
  serverRestoreCount: number;
  hasCacheSaveFailed: boolean;
};

/** Pushes the queue and then pulls, one cycle at a time, and retries a failed cycle. */
export class SyncEngine {
  readonly state = createStore<EngineState>(() => ({
    failure: null,
    isSyncing: false,
    pullProgress: 0,
    serverRestoreCount: 0,
    hasCacheSaveFailed: false,
  }));
  /** The error of the last cycle, or null if it succeeded. */
  lastError: unknown = null;
  /** Changes that the server accepted and that no finished pull has covered yet. */
  private readonly acceptedIds = new Set<string>();
  private activeRun: Promise<void> | null = null;
  private isCycleRequested = false;
  private isStopped = false;
  /** The connection can drop after a cycle's last response and before the cycle ends. */
  private hasGoneOfflineInCycle = false;
  private readonly retryTimer = new RetryTimer(() => void this.requestSync());
  readonly scheduleCacheSave = debounce(() => void this.saveCache(), CACHE_SAVE_DELAY_MS);

  constructor(
    private readonly store: LocalStore,
    private readonly api: ApiClient,
    /** Runs after the last page of each pull, before its rows are published. */
    private readonly reviewPull: () => Promise<void>,
  ) {}

  /** Resolves once a cycle that started after this call has ended. It never rejects. */
  requestSync(): Promise<void> {
    this.isCycleRequested = true;
    this.activeRun ??= this.runRequestedCycles();
    return this.activeRun;
  }

  markOffline(): void {
    this.hasGoneOfflineInCycle = true;
    this.state.setState({ failure: "unreachable" });
  }

  /** Starts a scheduled cache save now, for example before the app is suspended. */
  flushCacheSave(): void {
    this.scheduleCacheSave.flush();
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancelRetry();
    this.scheduleCacheSave.cancel();
  }

  private async runRequestedCycles(): Promise<void> {
    this.state.setState({ isSyncing: true });
    while (this.isCycleRequested && !this.isStopped) {
      this.isCycleRequested = false;
      this.hasGoneOfflineInCycle = false;
      this.lastError = null;
      try {
        await this.pushChanges().catch(ignoreRestoreError);
        await this.pullRows();
        this.retryTimer.cancelRetry();
        this.state.setState({ failure: this.hasGoneOfflineInCycle ? "unreachable" : null });
      } catch (error) {
        this.lastError = error;
        if (!this.isStopped) {
          logUnexpectedError(error);
          this.state.setState({ failure: classifyError(error) });
          this.retryTimer.scheduleRetry();
        }
      }
    }
    this.activeRun = null;
    this.state.setState({ isSyncing: false });
  }

  private async pushChanges(): Promise<void> {
    const { formerTables, position } = this.store.cache;
    if (formerTables) {
      // The queue may edit rows that the restored server lacks, which only the pull can tell.
      return;
    }
    let batch = selectBatch(this.store.queue, this.acceptedIds);
    while (batch.length > 0) {
      const body = buildPushRequest(batch, position.databaseEpoch);
      const { rejectedChanges } = await unwrapResponse(this.api.POST("/sync", { body }));
      this.throwIfStopped();

      const rejectionsById = new Map<string, Rejection>();
      for (const { id, reason, field } of rejectedChanges) {
        // The server skipped a blocked change. It is sent again unless its row has a rejection.
        if (reason !== "blocked") {
          rejectionsById.set(id, { reason, field });
        }
      }
      for (const change of differenceBy(batch, rejectedChanges, ({ id }) => id)) {
        this.acceptedIds.add(change.id);
      }
      if (rejectionsById.size > 0) {
        await this.store.changeQueue.markRejected(rejectionsById);
      }
      batch = selectBatch(this.store.queue, this.acceptedIds);
    }
  }

  private async pullRows(): Promise<void> {
    const { cursor } = this.store.cache.position;
    const isFirstPull = !this.store.hasSynced;
    let pulledCount = 0;
    let hasMore = true;
    while (hasMore) {
      const { databaseEpoch } = this.store.cache.position;
      const page = await this.fetchPage();
      if (databaseEpoch !== null && page.databaseEpoch !== databaseEpoch) {
        return this.restartAfterRestore();
      }
      this.store.cache.applyPage(page);
      pulledCount += countRowUpdates(page);
      hasMore = page.hasMore;
      const pullProgress = hasMore ? pulledCount / (pulledCount + page.remainingCount) : 1;
      this.state.setState({ pullProgress });
    }

    await this.reviewPull();
    this.throwIfStopped();
    if (this.store.cache.formerTables) {
      // This cycle skipped its push.
      this.isCycleRequested = true;
    }
    const hasUnsavedRows = cursor !== this.store.cache.position.cursor || this.acceptedIds.size > 0;
    this.store.completePull(this.acceptedIds);
    this.acceptedIds.clear();
    if (isFirstPull) {
      await this.saveCache();
    } else if (hasUnsavedRows || this.state.getState().hasCacheSaveFailed) {
      this.scheduleCacheSave();
    }
  }

  private async fetchPage(): Promise<Schemas["PullResponse"]> {
    const query = { since: this.store.cache.position.cursor ?? undefined };
    const sentAtMs = this.store.getNowMs();
    const page = await unwrapResponse(this.api.GET("/sync", { params: { query } }));
    this.throwIfStopped();
    this.correctClock(Date.parse(page.serverTime), sentAtMs);
    return page;
  }

  /** Shifts the clock by the least amount that puts `serverTimeMs` inside the request's duration. */
  private correctClock(serverTimeMs: number, sentAtMs: number): void {
    const errorMs = serverTimeMs - clamp(serverTimeMs, sentAtMs, this.store.getNowMs());
    this.store.cache.shiftClock(errorMs);
    if (Math.abs(errorMs) > MS_PER_SECOND) {
      this.scheduleCacheSave();
    }
  }

  private async restartAfterRestore(): Promise<void> {
    // The saved cache becomes the copy from which the lost rows are sent back.
    await this.saveCache();
    this.acceptedIds.clear();
    await this.store.resetServerRows();
    this.isCycleRequested = true;
    this.state.setState((state) => ({
      serverRestoreCount: state.serverRestoreCount + 1,
      pullProgress: 0,
    }));
  }

  private async saveCache(): Promise<void> {
    const isSaved = await this.store.saveCache().catch(() => false);
    this.state.setState({ hasCacheSaveFailed: !isSaved });
  }

  /** A response that arrives after sign-out must not write the user's data back to storage. */
  private throwIfStopped(): void {
    if (this.isStopped) {
      throw new Error("The sync engine was stopped during a request");
    }
  }
}

/** The pull that follows a refused push detects the restore. */
function ignoreRestoreError(error: unknown): void {
  if (!hasErrorCode(error, "database_restored")) {
    throw error;
  }
}
